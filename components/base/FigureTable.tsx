import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/design";
import type { TextTable } from "@/domain/records/document";
import { spoken } from "@/services/wording/format";

import { AppText } from "./AppText";
import { Row } from "./Row";
import { RowGroup } from "./RowGroup";

/** A name, then right-aligned figures, in each row. */
export function FigureTable({ title, table }: { title: string; table: TextTable }) {
  const headings = table.columns.slice(1);
  return (
    <RowGroup title={title}>
      <Row aria-hidden gap="tiny" style={styles.row}>
        {headings.map((heading) => (
          <AppText key={heading} variant="label" ink="quietText" style={styles.figure}>
            {heading}
          </AppText>
        ))}
      </Row>
      {table.rows.map(([name, ...figures], row) => (
        <Row
          key={row}
          accessible
          aria-label={spoken(
            name,
            ...figures.map((figure, column) => `${headings[column]} ${figure}`),
          )}
          wrap
          gap="tiny"
          style={styles.row}
        >
          <AppText variant="figure" style={styles.name}>
            {name}
          </AppText>
          <Row gap="tiny">
            {figures.map((figure, column) => (
              <AppText key={headings[column]} variant="figure" style={styles.figure}>
                {figure}
              </AppText>
            ))}
          </Row>
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-end", paddingVertical: SPACE.medium },
  name: { flexGrow: 1, flexBasis: 110 },
  figure: { minWidth: 52, textAlign: "right" },
});
