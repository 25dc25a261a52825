import type { ReactNode } from "react";

import { SPACE } from "@/constants/design";
import type { Tone } from "@/constants/palettes";
import { themedStyles } from "@/contexts/PaletteContext";

import { Icon, type IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { surfaceStyle } from "./surfaceStyle";
import { Titled } from "./Titled";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Empty ones are left out. */
  lines: (string | null | undefined | false)[];
  badge?: ReactNode;
  onPress: () => void;
}

export function RecordCard({ icon, tone, title, lines, badge, onPress }: Props) {
  const styles = useThemed();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <IconDisc icon={icon} tone={tone} />
      <Titled title={title} detail={lines.filter(Boolean).join("\n")} />
      {badge || <Icon name="chevron-right" ink="quietText" />}
    </Touchable>
  );
}

const useThemed = themedStyles((palette) => ({
  card: { ...surfaceStyle(palette), flexDirection: "row", alignItems: "center", gap: SPACE.medium },
}));
