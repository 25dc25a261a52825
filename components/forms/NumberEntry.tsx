import type { FieldValues } from "react-hook-form";
import { Platform, StyleSheet } from "react-native";

import { FONTS } from "@/constants/design";

import { type EntryProps, TextEntry } from "./TextEntry";
import { AppText } from "../base/AppText";

interface Props<Typed extends FieldValues, Checked> extends EntryProps<Typed, Checked> {
  unit: string;
  isSigned?: boolean;
}

/** The decimal pad has no minus key on either system. */
const SIGNED_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export function NumberEntry<Typed extends FieldValues, Checked>(props: Props<Typed, Checked>) {
  const { unit, isSigned, ...rest } = props;
  return (
    <TextEntry
      keyboardType={isSigned ? SIGNED_KEYBOARD : "decimal-pad"}
      autoCorrect={false}
      selectTextOnFocus
      accessibilityHint={unit}
      style={styles.digits}
      after={
        <AppText variant="label" ink="quietText" maxFontSizeMultiplier={1.3} style={styles.unit}>
          {unit}
        </AppText>
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: FONTS.display, fontSize: 21 },
  unit: { flexShrink: 0 },
});
