import { useState } from "react";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { unplacedSensors } from "@/domain/instruments/positions";
import type { Calculation } from "@/domain/measurement/series";
import { useVisibleStore } from "@/hooks/useVisibleStore";
import { seriesLabel } from "@/services/wording/labels";

import { CalculatedValue } from "./CalculatedValue";
import { ChannelSheet } from "./ChannelSheet";
import { ChannelTile } from "./ChannelTile";
import { PositionQuestion } from "./PositionQuestion";
import { FigureTile } from "../base/FigureTile";
import { GroupHeading } from "../base/GroupHeading";
import { Row } from "../base/Row";
import { Spotlight } from "../base/Spotlight";
import { SpotlightFigure } from "../base/SpotlightFigure";
import { Grid } from "../layout/Grid";

const IN_SPOTLIGHT: (Calculation | null)[] = ["superheat", "subcooling"];

export function LiveTiles() {
  const { live } = useServices();
  const format = useFormat();
  const channels = useVisibleStore(live.store, (state) => state.channels);
  const series = useVisibleStore(live.store, (state) => state.series);
  const [openId, setOpenId] = useState<string | null>(null);

  const unplaced = unplacedSensors(channels);
  const placed = series
    .flatMap(({ key }) => channels.find(({ id }) => id === key) ?? [])
    .filter((channel) => !unplaced.flat().includes(channel));
  const headline = series.filter(({ calculation }) => IN_SPOTLIGHT.includes(calculation));
  const calculated = series.filter((one) => one.calculation && !headline.includes(one));
  const open = channels.find(({ id }) => id === openId);

  return (
    <>
      {headline.length > 0 && (
        <Spotlight>
          <Row gap="large">
            {headline.map((one) => (
              <CalculatedValue
                key={one.key}
                as={SpotlightFigure}
                series={one}
                label={seriesLabel(format, one, series)}
              />
            ))}
          </Row>
        </Spotlight>
      )}

      {unplaced.map((sensor) => (
        <PositionQuestion
          key={sensor[0]?.id}
          channels={sensor}
          onOpen={({ id }) => setOpenId(id)}
        />
      ))}

      <Grid columns={2}>
        {placed.map((channel) => (
          <ChannelTile key={channel.id} channel={channel} onPress={() => setOpenId(channel.id)} />
        ))}
      </Grid>

      {calculated.length > 0 && <GroupHeading>{format.t("live.calculated")}</GroupHeading>}
      <Grid columns={2}>
        {calculated.map((one) => (
          <CalculatedValue
            key={one.key}
            as={FigureTile}
            series={one}
            label={seriesLabel(format, one, series)}
          />
        ))}
      </Grid>

      {open && <ChannelSheet channel={open} onClosed={() => setOpenId(null)} />}
    </>
  );
}
