import type { Ink } from "@/constants/palettes";
import { useFormat } from "@/contexts/FormatContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useServices } from "@/contexts/ServicesContext";
import { numberOf } from "@/domain/live/calculations";
import { dialEndBar } from "@/domain/live/dialScale";
import { useVisibleStore } from "@/hooks/useVisibleStore";

import { Dial } from "./Dial";
import { AppText } from "../base/AppText";
import { Row } from "../base/Row";

const SIDES = {
  lowSide: { saturation: "evaporating", colourIndex: 0 },
  highSide: { saturation: "condensing", colourIndex: 1 },
} as const;

interface Props {
  channelId: string;
  side: keyof typeof SIDES;
  value: string;
  unit: string | undefined;
  ink: Ink;
}

/** Low or high side, with the saturation temperature that a gauge's inner scale would show. */
export function PressureDial({ channelId, side, value, unit, ink }: Props) {
  const { live, conditions } = useServices();
  const format = useFormat();
  const palette = usePalette();
  const { saturation, colourIndex } = SIDES[side];

  const endBar = useVisibleStore(conditions.store, ({ refrigerant }) =>
    dialEndBar(refrigerant, side),
  );
  const { percent, temperature } = useVisibleStore(live.store, ({ tiles, outcomes }) => ({
    // In whole percent, so that a sensor's noise does not have the arc repainted.
    percent: Math.round((100 * (tiles[channelId]?.value ?? 0)) / endBar),
    temperature: format.valueWithUnit("temperature", numberOf(outcomes[saturation])),
  }));

  const quietInk = ink === "text" ? "quietText" : ink;
  const colour = (ink === "text" && palette.lines[colourIndex]) || palette[ink];
  return (
    <>
      <Dial fraction={percent / 100} colour={colour}>
        <AppText variant="numeral" ink={ink}>
          {value}
        </AppText>
        <AppText variant="label" ink={quietInk}>
          {unit}
        </AppText>
      </Dial>
      <Row spread wrap gap="tiny">
        <AppText variant="small" ink={quietInk}>
          {format.t(`calculations.${saturation}`)}
        </AppText>
        <AppText variant="label" ink={ink}>
          {temperature}
        </AppText>
      </Row>
    </>
  );
}
