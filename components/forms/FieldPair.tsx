import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/design";

/** Two short fields side by side. */
export function FieldPair({ children }: { children: ReactNode }) {
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => field && <View style={styles.half}>{field}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: SPACE.small },
  half: { flex: 1 },
});
