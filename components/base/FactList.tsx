import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/design";
import type { Fact } from "@/domain/records/document";

import { AppText } from "./AppText";
import { Row } from "./Row";
import { RowGroup } from "./RowGroup";

export function FactList({ title, facts }: { title?: string; facts: Fact[] }) {
  return (
    <RowGroup title={title}>
      {facts.map(({ label, value }) => (
        <Row key={label + value} accessible spread wrap style={styles.row}>
          <AppText ink="quietText">{label}</AppText>
          <AppText>{value}</AppText>
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.medium } });
