import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/design";
import { useIsWide } from "@/hooks/useLayout";

/** `first` stands beside the children on a tablet, and above them on a phone. */
export function TwoColumns({ first, children }: { first: ReactNode; children: ReactNode }) {
  const isWide = useIsWide();
  const column = [styles.stack, isWide && styles.half];
  return (
    <View style={[styles.stack, isWide && styles.sideBySide]}>
      <View style={column}>{first}</View>
      <View style={column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.small },
  sideBySide: { flexDirection: "row", gap: SPACE.large },
  half: { flex: 1 },
});
