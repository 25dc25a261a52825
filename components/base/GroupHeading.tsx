import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/design";

import { AppText } from "./AppText";

export function GroupHeading({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="caption" ink="quietText" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.small, marginLeft: SPACE.tiny } });
