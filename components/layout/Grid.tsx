import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACE } from "@/constants/design";
import { useIsWide } from "@/hooks/useLayout";

/** Above this text size, half a phone's width holds too little. */
const LARGE_FONT_SCALE = 1.4;

/** `columns` is for a phone. A tablet has twice as many, and large text half. */
export function Grid({ columns, children }: { columns: 1 | 2; children: ReactNode }) {
  const textFactor = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 0.5 : 1;
  const widthFactor = useIsWide() ? 2 : 1;
  const width = `${100 / Math.ceil(columns * widthFactor * textFactor)}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACE.tiny },
  cell: { padding: SPACE.tiny },
});
