import { StyleSheet } from "react-native";

import { RADIUS, SPACE } from "@/constants/design";

import { AppText } from "./AppText";
import { type Figure, spokenFigure } from "./figure";
import { Numeral } from "./Numeral";
import { Surface } from "./Surface";

export function FigureTile(figure: Figure) {
  const { label, value, unit, note } = figure;
  return (
    <Surface accessible aria-label={spokenFigure(figure)} style={styles.tile}>
      <AppText variant="label" ink="quietText">
        {label}
      </AppText>
      <Numeral value={value} unit={unit} />
      {note ? (
        <AppText variant="small" ink="quietText">
          {note}
        </AppText>
      ) : null}
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 6, padding: SPACE.medium, borderRadius: RADIUS.tile },
});
