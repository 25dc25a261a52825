import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

/** A title over a quieter line, filling the middle of a row. */
export function Titled({ title, detail }: { title: string; detail?: string | null }) {
  return (
    <View style={styles.block}>
      <AppText variant="strong">{title}</AppText>
      {detail ? (
        <AppText variant="small" ink="quietText">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ block: { flex: 1, gap: 2 } });
