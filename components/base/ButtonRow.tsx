import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "./Row";

/** Buttons that share a line while they fit, and stack when they do not. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap>
      {Children.map(children, (button) => button && <View style={styles.place}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ place: { flexGrow: 1, maxWidth: "100%" } });
