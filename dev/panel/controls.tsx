import { parseTypedNumber } from "@/domain/units/typedNumber";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, Text, TextInput, View } from "react-native";

/* The panel's own plain controls, so that it is never mistaken for part of the app. */

export function Line({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} style={styles.line}>
      <Text style={[styles.text, styles.label]}>{label}</Text>
      {children}
    </View>
  );
}

export function Key({
  label,
  isOn,
  onPress,
}: {
  label: string;
  isOn?: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.key, isOn && styles.on]}>
      <Text style={[styles.text, isOn && styles.on]}>{label}</Text>
    </Pressable>
  );
}

/** Empty, it gives null. */
export function NumberBox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number | null;
  onChange: (value: number | null) => void;
}) {
  function change(text: string): void {
    const typed = parseTypedNumber(text, 0);
    onChange(typed.kind === "number" ? typed.value : null);
  }
  return (
    <TextInput
      aria-label={label}
      defaultValue={String(value ?? "")}
      placeholder="auto"
      placeholderTextColor="#999"
      onChangeText={change}
      style={[styles.key, styles.text, styles.box]}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 4,
    paddingVertical: 4,
  },
  text: { color: "white", fontSize: 12 },
  label: { minWidth: 76, fontWeight: "700" },
  key: { paddingHorizontal: 8, paddingVertical: 7, borderRadius: 4, backgroundColor: "#44403C" },
  on: { backgroundColor: "#FDE68A", color: "black" },
  box: { width: 70, backgroundColor: "black" },
});
