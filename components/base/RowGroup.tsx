import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { SPACE } from "@/constants/design";
import { themedStyles } from "@/contexts/PaletteContext";

import { GroupHeading } from "./GroupHeading";
import { surfaceStyle } from "./surfaceStyle";

/** Rows that share one card, divided by lines. With no rows, it draws nothing. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useThemed();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <>
      {title ? <GroupHeading>{title}</GroupHeading> : null}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </>
  );
}

const useThemed = themedStyles((palette) => ({
  card: { ...surfaceStyle(palette), paddingVertical: SPACE.tiny },
  divider: { height: 1, backgroundColor: palette.outline },
}));
