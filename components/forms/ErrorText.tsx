import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { SPACE } from "@/constants/design";

import { AppText } from "../base/AppText";

/** What is wrong with an input, shown beside it and spoken as it appears. */
export function ErrorText({ children }: { children: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return (
    <AppText role="alert" variant="label" ink="danger" style={styles.error}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ error: { marginHorizontal: SPACE.tiny } });
