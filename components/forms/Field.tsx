import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/design";

import { ErrorText } from "./ErrorText";
import { AppText } from "../base/AppText";
import { Aside } from "../base/Aside";

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, error, children }: FieldWords & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      {children}
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? <Aside>{hint}</Aside> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { marginHorizontal: SPACE.tiny },
});
