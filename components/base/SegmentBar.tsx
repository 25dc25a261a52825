import { View } from "react-native";

import { RADIUS, SPACE } from "@/constants/design";
import { themedStyles } from "@/contexts/PaletteContext";

import { AppText } from "./AppText";
import { surfaceStyle } from "./surfaceStyle";
import { Touchable } from "./Touchable";

interface Props<Value> {
  values: readonly Value[];
  chosen: Value | null;
  labelOf: (value: Value) => string;
  onChoose: (value: Value) => void;
}

export function SegmentBar<Value extends string>({
  values,
  chosen,
  labelOf,
  onChoose,
}: Props<Value>) {
  const styles = useSegmentStyles();
  return (
    <View role="radiogroup" style={styles.bar}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.segment, value === chosen && styles.chosen]}
        >
          <AppText variant="label" ink={value === chosen ? "page" : "quietText"}>
            {labelOf(value)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

export const useSegmentStyles = themedStyles((palette) => ({
  bar: {
    ...surfaceStyle(palette),
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: 28,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.tiny,
    padding: SPACE.small,
    borderRadius: RADIUS.pill,
  },
  chosen: { backgroundColor: palette.text },
}));
