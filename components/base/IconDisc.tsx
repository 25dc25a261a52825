import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/design";
import type { Tone } from "@/constants/palettes";
import { usePalette } from "@/contexts/PaletteContext";

import { Icon, type IconName } from "./Icon";

export function IconDisc({ icon, tone = "info" }: { icon: IconName; tone?: Tone }) {
  const backgroundColor = usePalette().tints[tone];
  return (
    <View style={[styles.disc, { backgroundColor }]}>
      <Icon name={icon} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
