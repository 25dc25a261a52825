import { Text, type TextProps } from "react-native";

import { TEXT_STYLES } from "@/constants/design";
import type { Ink } from "@/constants/palettes";
import { usePalette } from "@/contexts/PaletteContext";

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  ink?: Ink;
}

/** Text follows the phone's size setting up to here, so readings that are large already stay whole. */
const LARGEST_SCALED_SIZE = 34;

export function AppText({ variant = "body", ink = "text", style, ...rest }: Props) {
  const font = TEXT_STYLES[variant];
  const color = usePalette()[ink];
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, LARGEST_SCALED_SIZE / font.fontSize)}
      style={[font, { color, flexShrink: 1 }, style]}
      {...rest}
    />
  );
}
