import { Fragment } from "react";
import Svg, { Circle, G, Path, Text } from "react-native-svg";

import { FONTS } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import { usePalette } from "@/contexts/PaletteContext";
import type { PanelLayout, PlotSize } from "@/domain/graph/layout";
import { strokeOf } from "@/domain/graph/lineStyles";
import { tickLabel } from "@/services/wording/labels";

import { AXIS_FONT_SIZE, PLOT_MARGIN } from "./plotFrame";

interface Props {
  panel: PanelLayout;
  size: PlotSize;
  events: { x: number }[];
}

export function Plot({ panel, size: { width, height }, events }: Props) {
  const format = useFormat();
  const palette = usePalette();
  const { top, right, bottom, left } = PLOT_MARGIN;

  return (
    <Svg width={left + width + right} height={top + height + bottom}>
      <G transform={`translate(${left} ${top})`}>
        {panel.ticks.map(({ y, value }) => (
          <Fragment key={value}>
            <Path d={`M0 ${y}H${width}`} stroke={palette.track} />
            <Text
              x={-6}
              y={y + 4}
              textAnchor="end"
              fill={palette.quietText}
              fontFamily={FONTS.regular}
              fontSize={AXIS_FONT_SIZE}
            >
              {tickLabel(format, value)}
            </Text>
          </Fragment>
        ))}
        {events.map(({ x }) => (
          <Path key={x} d={`M${x} 0V${height}`} stroke={palette.quietText} strokeDasharray="3 4" />
        ))}
        {panel.limits.map((y) => (
          <Path
            key={y}
            d={`M0 ${y}H${width}`}
            stroke={palette.danger}
            strokeWidth={1.5}
            strokeDasharray="6 4"
          />
        ))}
        {panel.lines.map(({ line, path }) => {
          const { colour, dashes } = strokeOf(line.styleIndex, palette.lines);
          return (
            <Path
              key={line.key}
              d={path}
              fill="none"
              stroke={colour}
              strokeDasharray={dashes}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          );
        })}
        {panel.alarms.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={5}
            fill={palette.danger}
            stroke={palette.card}
            strokeWidth={2}
          />
        ))}
      </G>
    </Svg>
  );
}
