import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { DARK, LIGHT, type Palette } from "@/constants/palettes";

export const PaletteContext = createContext(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds a style sheet once for each palette, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  rules: (palette: Palette) => Styles,
) {
  const light = StyleSheet.create(rules(LIGHT));
  const dark = StyleSheet.create(rules(DARK));
  return function useThemed(): Styles {
    return usePalette().isDark ? dark : light;
  };
}
