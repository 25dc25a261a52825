import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { RADIUS, READABLE_WIDTH, SPACE } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import { themedStyles } from "@/contexts/PaletteContext";
import { useServices } from "@/contexts/ServicesContext";
import { useTabBarEdges } from "@/hooks/useLayout";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

const SHOWN_MS = { confirmation: 2500, problem: 7000 };

export function Snackbar() {
  const { notices } = useServices();
  const { t } = useFormat();
  const styles = useThemed();
  const bottom = useTabBarEdges().top + SPACE.medium;
  const notice = useStore(notices.store, (state) => state.notice);
  const isProblem = notice !== null && ("problem" in notice || notice.isWarning);
  const text = notice && "problem" in notice ? t(`problems.${notice.problem}`) : notice?.text;

  useEffect(() => {
    if (!notice || !text) return;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(notices.clear, SHOWN_MS[isProblem ? "problem" : "confirmation"]);
    return () => clearTimeout(timer);
  }, [notice, text, isProblem, notices]);

  if (!notice) return null;
  return (
    <KeyboardStickyView style={[styles.place, { bottom }]}>
      <View style={styles.bar}>
        <Icon name={isProblem ? "alert-circle" : "check-circle"} ink="page" />
        <AppText variant="strong" ink="page">
          {text}
        </AppText>
      </View>
    </KeyboardStickyView>
  );
}

const useThemed = themedStyles((palette) => ({
  place: {
    position: "absolute",
    left: SPACE.large,
    right: SPACE.large,
    alignItems: "center",
    pointerEvents: "none",
  },
  bar: {
    width: "100%",
    maxWidth: READABLE_WIDTH,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.medium,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.medium,
    borderRadius: RADIUS.field,
    backgroundColor: palette.text,
  },
}));
