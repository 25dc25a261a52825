import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { Field } from "./Field";
import { InputBox, type InputBoxProps } from "./InputBox";

export interface EntryProps<Typed extends FieldValues, Checked> extends InputBoxProps {
  control: Control<Typed, unknown, Checked>;
  name: FieldPath<Typed>;
  label: string;
  hint?: string;
}

export function TextEntry<Typed extends FieldValues, Checked>(props: EntryProps<Typed, Checked>) {
  const { control, name, label, hint, onChangeText, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;

  function change(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <InputBox
        aria-label={label}
        inputRef={ref}
        value={value}
        onChangeText={change}
        hasError={fieldState.invalid}
        {...rest}
      />
    </Field>
  );
}
