import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { type Figure, spokenFigure } from "./figure";
import { Numeral } from "./Numeral";

/** `isCompact` is for long values that stand two abreast. */
export function SpotlightFigure({ isCompact, ...figure }: Figure & { isCompact?: boolean }) {
  const { label, value, unit, note } = figure;
  return (
    <View accessible aria-label={spokenFigure(figure)} style={styles.figure}>
      <AppText variant="caption" ink="onAccent">
        {label}
      </AppText>
      <Numeral
        variant={isCompact ? "numeral" : "heroNumeral"}
        ink="onAccent"
        value={value}
        unit={unit}
      />
      {note ? (
        <AppText variant="small" ink="onAccent">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1, alignSelf: "stretch" } });
