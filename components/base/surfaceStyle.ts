import type { ViewStyle } from "react-native";

import { RADIUS } from "@/constants/design";
import type { Palette } from "@/constants/palettes";

const CARD_PADDING = 14;

/** The flat, round, faintly outlined card that most things sit on. */
export function surfaceStyle(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: CARD_PADDING,
  };
}
