import type { ViewStyle } from "react-native";

import { RADIUS, SPACE } from "@/constants/design";
import type { Palette } from "@/constants/palettes";

/** The outline of anything that takes input, strong enough to be seen in sunlight. */
export function fieldBoxStyle(palette: Palette): ViewStyle {
  return {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.tiny,
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.fieldOutline,
    backgroundColor: palette.card,
  };
}
