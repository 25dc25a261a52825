import { View } from "react-native";

import { RADIUS } from "@/constants/design";
import { faint } from "@/constants/palettes";
import { themedStyles } from "@/contexts/PaletteContext";
import type { Band } from "@/domain/checks/chargeHint";
import { clamp } from "@/utils/statistics";

/** The scale is three bands wide, with the target band in its middle third. */
export function TargetBand({ actualK, targetK, toleranceK }: Band & { actualK: number }) {
  const styles = useThemed();
  const percent = clamp(50 + (100 * (actualK - targetK)) / (6 * toleranceK), 1, 99);
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.band} />
      <View style={[styles.needle, { left: `${percent}%` }]} />
    </View>
  );
}

const useThemed = themedStyles((palette) => ({
  scale: {
    height: 16,
    marginVertical: 6,
    alignItems: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: faint(palette.onAccent),
  },
  band: {
    width: "33.3%",
    height: "100%",
    borderWidth: 2,
    borderRadius: 4,
    borderColor: palette.onAccent,
    backgroundColor: "white",
  },
  needle: {
    position: "absolute",
    top: -6,
    bottom: -6,
    width: 6,
    marginLeft: -3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.onAccent,
  },
}));
