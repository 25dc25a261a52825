import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { SPACE } from "@/constants/design";
import { useTabClearance } from "@/hooks/useLayout";

export function TabScroll(props: ScrollViewProps) {
  const paddingBottom = useTabClearance();
  return <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]} {...props} />;
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACE.large, gap: SPACE.small } });
