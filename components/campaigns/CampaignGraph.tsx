import { useMemo, useState } from "react";

import { SECOND_MS } from "@/constants/time";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { TimeRange } from "@/domain/graph/graphData";
import { rangeAround } from "@/domain/graph/inspection";
import { type OpenCampaign, periodOf } from "@/domain/records/campaign";
import { useRecords } from "@/hooks/useRecords";
import { campaignGraph } from "@/services/campaigns/campaignGraph";
import { duration } from "@/services/wording/dates";

import { AppText } from "../base/AppText";
import { DiscButton } from "../base/DiscButton";
import { Pending } from "../base/Pending";
import { Row } from "../base/Row";
import { Graph } from "../graph/Graph";

const ZOOM_STEP = 3;
const FEWEST_SLOTS_SHOWN = 10;

/** Zooms around the moment last touched, with buttons: a pinch does not work in gloves. */
export function CampaignGraph({ campaign, keys }: { campaign: OpenCampaign; keys: string[] }) {
  const { campaigns } = useServices();
  const format = useFormat();
  const { t } = format;
  const whole = periodOf(campaign);
  const [range, setRange] = useState<TimeRange>(whole);
  const [touchedAt, setTouchedAt] = useState<number | null>(null);

  const query = useRecords(["traces", campaign.id, range], async () => ({
    range,
    traces: await campaigns.traces(campaign, range),
  }));
  const loaded = query.data;
  const data = useMemo(
    () => loaded && campaignGraph(format, campaign, { ...loaded, keys }),
    [format, campaign, loaded, keys],
  );
  if (!data) return <Pending query={query} />;

  const lengthMs = range.to - range.from;
  const middle = range.from + lengthMs / 2;
  const shortestMs = FEWEST_SLOTS_SHOWN * campaign.intervalSeconds * SECOND_MS;

  function zoom(factor: number): void {
    setRange(rangeAround(touchedAt ?? middle, Math.max(lengthMs * factor, shortestMs), whole));
  }

  function move(direction: number): void {
    setTouchedAt(null);
    setRange(rangeAround(middle + (direction * lengthMs) / 2, lengthMs, whole));
  }

  return (
    <Graph data={data} onTouch={setTouchedAt}>
      <Row spread gap="tiny">
        <DiscButton icon="chevron-left" label={t("graph.earlier")} onPress={() => move(-1)} />
        <DiscButton
          icon="magnify-minus-outline"
          label={t("graph.zoomOut")}
          onPress={() => zoom(ZOOM_STEP)}
        />
        <AppText variant="label">{duration(lengthMs / SECOND_MS)}</AppText>
        <DiscButton
          icon="magnify-plus-outline"
          label={t("graph.zoomIn")}
          onPress={() => zoom(1 / ZOOM_STEP)}
        />
        <DiscButton icon="chevron-right" label={t("graph.later")} onPress={() => move(1)} />
      </Row>
    </Graph>
  );
}
