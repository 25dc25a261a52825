import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import type { Ink } from "@/constants/palettes";
import { usePalette } from "@/contexts/PaletteContext";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
}

/** Hidden from screen readers: the control around it carries the words. */
export function Icon({ name, size = 20, ink = "text" }: Props) {
  const colour = usePalette()[ink];
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colour} />;
}
