import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/design";
import { faint, type Ink } from "@/constants/palettes";
import { usePalette } from "@/contexts/PaletteContext";
import { clamp } from "@/utils/statistics";

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  ink?: Ink;
}

export function Meter({ label, fraction, ink = "info" }: Props) {
  const colour = usePalette()[ink];
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: faint(colour) }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colour }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.pill } });
