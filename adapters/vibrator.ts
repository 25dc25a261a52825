import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AppState, Vibration } from "react-native";

import type { Vibrator } from "@/ports/device";

export const vibrator: Vibrator = {
  vibrate() {
    // Haptics play only while the app is in front.
    if (AppState.currentState !== "active") return Vibration.vibrate();
    notificationAsync(NotificationFeedbackType.Error).catch(() => Vibration.vibrate());
  },
};
