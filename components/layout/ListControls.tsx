import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/design";

/** Segments and search stay outside the list, which is rebuilt as the user types. */
export function ListControls({ children }: { children: ReactNode }) {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.small, paddingHorizontal: SPACE.large, paddingBottom: SPACE.medium },
});
