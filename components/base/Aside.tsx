import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/design";

import { AppText } from "./AppText";

/** A quiet sentence of explanation between cards or fields. */
export function Aside({ children }: { children: string }) {
  return (
    <AppText variant="small" ink="quietText" style={styles.aside}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ aside: { marginHorizontal: SPACE.tiny } });
