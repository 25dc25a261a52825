import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/design";
import type { Tone } from "@/constants/palettes";
import { usePalette } from "@/contexts/PaletteContext";

import { AppText } from "./AppText";

export function StateBadge({ label, tone }: { label: string; tone: Tone }) {
  const backgroundColor = usePalette().tints[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="badge" ink={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 4, borderRadius: RADIUS.pill },
});
