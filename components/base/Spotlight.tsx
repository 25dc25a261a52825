import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS, SPACE } from "@/constants/design";
import { themedStyles } from "@/contexts/PaletteContext";

import { Glow } from "./Glow";

/** The accent card for the figure that a screen is about. Its text takes the "onAccent" ink. */
export function Spotlight({ children }: { children: ReactNode }) {
  const styles = useThemed();
  return (
    <View style={styles.card}>
      <Glow colour="white" strength={0.55} />
      {children}
    </View>
  );
}

const useThemed = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.accent,
    borderRadius: RADIUS.card,
    padding: SPACE.large,
    gap: SPACE.small,
    overflow: "hidden",
  },
}));
