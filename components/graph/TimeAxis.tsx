import Svg, { Text } from "react-native-svg";

import { FONTS } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import { usePalette } from "@/contexts/PaletteContext";
import type { GraphLayout } from "@/domain/graph/layout";

import { AXIS_FONT_SIZE, PLOT_MARGIN } from "./plotFrame";

const HALF_LETTER_WIDTH = 0.27 * AXIS_FONT_SIZE;

export function TimeAxis({ times, width }: { times: GraphLayout["times"]; width: number }) {
  const labels = useFormat().timeLabels(times.map(({ at }) => at));
  const { quietText } = usePalette();
  return (
    <Svg width={width} height={18}>
      {times.map(({ at, x }, index) => {
        const label = labels[index] ?? "";
        const centre = PLOT_MARGIN.left + x;
        if (centre + label.length * HALF_LETTER_WIDTH > width) return null;
        return (
          <Text
            key={at}
            x={centre}
            y={13}
            textAnchor="middle"
            fill={quietText}
            fontFamily={FONTS.regular}
            fontSize={AXIS_FONT_SIZE}
          >
            {label}
          </Text>
        );
      })}
    </Svg>
  );
}
