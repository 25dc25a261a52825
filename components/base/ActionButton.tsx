import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";

import { BUTTON_HEIGHT, RADIUS, SPACE } from "@/constants/design";
import type { Ink } from "@/constants/palettes";
import { themedStyles, usePalette } from "@/contexts/PaletteContext";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Look = "main" | "outlined" | "destructive";

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  look?: Look;
  isBusy?: boolean;
}

const INKS: Record<Look, Ink> = { main: "onAccent", outlined: "text", destructive: "danger" };
const SHEEN = ["#FFFFFF47", "#FFFFFF00"] as const;

/** Never disabled: a dead button looks like a frozen app, so the action says what is missing. */
export function ActionButton({ label, onPress, icon, look = "main", isBusy }: Props) {
  const styles = useThemed();
  const ink = INKS[look];
  const colour = usePalette()[ink];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, styles[look]]}
    >
      {look === "main" && <LinearGradient colors={SHEEN} style={StyleSheet.absoluteFill} />}
      {isBusy ? <ActivityIndicator color={colour} /> : icon && <Icon name={icon} ink={ink} />}
      <AppText variant="strong" ink={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useThemed = themedStyles((palette) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.small,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.tiny,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
  main: { backgroundColor: palette.accent },
  outlined: { backgroundColor: palette.page, borderWidth: 1, borderColor: palette.fieldOutline },
  destructive: { backgroundColor: palette.tints.danger },
  label: { textAlign: "center" },
}));
