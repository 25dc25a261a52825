import { View, type ViewProps } from "react-native";

import { SPACE } from "@/constants/design";
import { themedStyles } from "@/contexts/PaletteContext";

import { surfaceStyle } from "./surfaceStyle";

export function Surface({ style, ...rest }: ViewProps) {
  const styles = useThemed();
  return <View style={[styles.surface, style]} {...rest} />;
}

const useThemed = themedStyles((palette) => ({
  surface: { ...surfaceStyle(palette), gap: SPACE.medium },
}));
