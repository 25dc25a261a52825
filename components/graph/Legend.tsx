import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SPACE } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import { usePalette } from "@/contexts/PaletteContext";
import type { GraphLine } from "@/domain/graph/graphData";
import { spanNear } from "@/domain/graph/inspection";
import type { PanelLayout } from "@/domain/graph/layout";
import { strokeOf } from "@/domain/graph/lineStyles";
import { type Format, NO_VALUE } from "@/services/wording/format";
import { panelTitle } from "@/services/wording/labels";

import { AppText } from "../base/AppText";
import { Row } from "../base/Row";

interface Touch {
  at: number;
  /** A fingertip's width, as time. */
  reachMs: number;
}

/** Where several readings share a pixel, their range is all that can honestly be said. */
function valueAt(format: Format, { spans, quantity }: GraphLine, { at, reachMs }: Touch): string {
  const span = spanNear(spans, at, reachMs);
  if (!span) return NO_VALUE;
  const [min, max] = [format.value(quantity, span.min), format.value(quantity, span.max)];
  return min === max ? min : format.t("common.range", { min, max });
}

/** A panel's title and lines. While the graph is touched, each line also shows its value there. */
export function Legend({ panel, touch }: { panel: PanelLayout; touch: Touch | null }) {
  const format = useFormat();
  const palette = usePalette();
  return (
    <View style={styles.legend}>
      <AppText variant="label" style={styles.title}>
        {panelTitle(format, panel.quantity)}
      </AppText>
      {panel.lines.map(({ line }) => {
        const { colour, dashes } = strokeOf(line.styleIndex, palette.lines);
        return (
          <Row key={line.key} gap="tiny" style={styles.entry}>
            <Svg width={16} height={6}>
              <Path
                d="M2 3H14"
                stroke={colour}
                strokeDasharray={dashes}
                strokeWidth={3.5}
                strokeLinecap="round"
              />
            </Svg>
            <AppText variant="small" ink="quietText">
              {line.label}
            </AppText>
            {touch && <AppText variant="label">{valueAt(format, line, touch)}</AppText>}
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.small,
    rowGap: 2,
    marginTop: SPACE.small,
  },
  title: { flexGrow: 1 },
  entry: { maxWidth: "100%" },
});
