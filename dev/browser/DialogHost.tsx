import type { Dialogs } from "@/ports/dialogs";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { create } from "zustand";

interface OpenDialog {
  title: string;
  message: string;
  buttons: { label: string; destructive?: boolean; press: () => void }[];
}

const useDialog = create<{ open: OpenDialog | null }>(() => ({ open: null }));

/** A browser's stand-in for the phone's alert, which does nothing there. */
export const dialogs: Dialogs = {
  ask: ({ title, message, choices, cancelLabel }) =>
    new Promise((resolve) => {
      const buttons = [...choices, { answer: null, label: cancelLabel }].map(
        ({ answer, ...button }) => ({
          ...button,
          press() {
            useDialog.setState({ open: null });
            resolve(answer);
          },
        }),
      );
      useDialog.setState({ open: { title, message, buttons } });
    }),
};

export function DialogHost() {
  const { open } = useDialog();
  if (!open) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View role="alertdialog" style={styles.dialog}>
        <Text style={[styles.text, styles.title]}>{open.title}</Text>
        <Text style={styles.text}>{open.message}</Text>
        {open.buttons.map(({ label, destructive, press }) => (
          <Pressable key={label} role="button" onPress={press} style={styles.button}>
            <Text style={[styles.text, { color: destructive ? "#C00" : "#05C" }]}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: "center", justifyContent: "center", backgroundColor: "#0008" },
  dialog: { width: 280, borderRadius: 14, backgroundColor: "white" },
  title: { paddingBottom: 0, fontSize: 17, fontWeight: "600" },
  text: { padding: 15, fontSize: 15, textAlign: "center" },
  button: { borderTopWidth: 1, borderColor: "#DDD" },
});
