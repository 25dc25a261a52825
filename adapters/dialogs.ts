import { Alert, type AlertButton } from "react-native";

import type { Dialogs } from "@/ports/dialogs";

export const dialogs: Dialogs = {
  ask: ({ title, message, choices, cancelLabel }) =>
    new Promise((resolve) => {
      const cancel = () => resolve(null);
      const buttons = choices.map(({ answer, label, destructive }): AlertButton => ({
        text: label,
        style: destructive ? "destructive" : "default",
        onPress: () => resolve(answer),
      }));
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: "cancel", onPress: cancel }, ...buttons],
        {
          cancelable: true,
          onDismiss: cancel,
        },
      );
    }),
};
