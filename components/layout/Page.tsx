import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles, usePalette } from "@/contexts/PaletteContext";

import { Glow } from "../base/Glow";

/** The ground of every screen, clear of the status bar and of a notch at either side. */
export function Page({ children }: { children: ReactNode }) {
  const styles = useThemed();
  const { accent } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[StyleSheet.absoluteFill, styles.cropped]}>
        <Glow colour={accent} strength={0.22} />
      </View>
      {children}
    </View>
  );
}

const useThemed = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  cropped: { overflow: "hidden" },
}));
