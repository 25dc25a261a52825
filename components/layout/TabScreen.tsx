import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/design";
import { usePalette } from "@/contexts/PaletteContext";
import { useTabBarEdges, useTabClearance } from "@/hooks/useLayout";

import { Page } from "./Page";
import { AppText } from "../base/AppText";
import { Row } from "../base/Row";
import { RecordingBar } from "../recording/RecordingBar";

interface Props {
  title: string;
  /** The quiet line above the title. */
  overline: string;
  headerButtons?: ReactNode;
  /** They float above the tab bar, where a thumb is. */
  floatingButtons?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, overline, headerButtons, floatingButtons, children }: Props) {
  const bottom = useTabBarEdges().top + SPACE.medium;
  const clearance = useTabClearance();
  const { page } = usePalette();
  return (
    <Page>
      <Row style={styles.header}>
        <View style={styles.fill}>
          <AppText variant="small" ink="quietText">
            {overline}
          </AppText>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </View>
        {headerButtons}
      </Row>
      <RecordingBar />
      <View style={styles.fill}>
        {children}
        <LinearGradient
          colors={[`${page}00`, `${page}F0`, page]}
          locations={[0, 0.3, 1]}
          style={[styles.fade, { height: floatingButtons ? clearance : bottom }]}
        />
        <Row wrap style={[styles.floating, { bottom }]}>
          {floatingButtons}
        </Row>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: 72,
    paddingLeft: SPACE.large + SPACE.tiny,
    paddingRight: SPACE.large,
    paddingVertical: SPACE.medium,
  },
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  floating: {
    position: "absolute",
    left: SPACE.large,
    right: SPACE.large,
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
});
