import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AppState, Platform, Vibration } from "react-native";

import type { Vibrator } from "@/ports/device";

/** Long enough to be felt through a glove or a pocket. iOS has one fixed length. */
const BUZZ_MS = 700;

export const vibrator: Vibrator = {
  vibrate() {
    // A haptic alone is too faint on Android, and silent in iOS's Low Power Mode.
    Vibration.vibrate(BUZZ_MS);

    // iOS mutes the buzz with the ringer's vibration setting. On Android a haptic would cut it short.
    if (Platform.OS === "ios" && AppState.currentState === "active") {
      notificationAsync(NotificationFeedbackType.Error).catch(() => undefined);
    }
  },
};
