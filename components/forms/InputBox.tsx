import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactNode, use, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { FONTS, SPACE } from "@/constants/design";
import { InSheetContext } from "@/contexts/InSheetContext";
import { themedStyles, usePalette } from "@/contexts/PaletteContext";

import { fieldBoxStyle } from "./fieldBoxStyle";

export interface InputBoxProps extends TextInputProps {
  before?: ReactNode;
  after?: ReactNode;
  hasError?: boolean;
  inputRef?: (input: { focus: () => void } | null | undefined) => void;
}

export function InputBox({ before, after, hasError, inputRef, style, ...rest }: InputBoxProps) {
  const styles = useThemed();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const Input = use(InSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.wrong]}>
      {before}
      <Input
        ref={inputRef}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={palette.quietText}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, rest.multiline && styles.multiline, style]}
        {...rest}
      />
      {after}
    </View>
  );
}

const useThemed = themedStyles((palette) => ({
  box: fieldBoxStyle(palette),
  focused: { borderColor: palette.info, boxShadow: `0 0 0 1px ${palette.info}` },
  wrong: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 2,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: palette.text,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 220,
    paddingVertical: SPACE.medium,
    textAlignVertical: "top",
  },
}));
