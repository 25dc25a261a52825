import { openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";

import type { SystemSettings } from "@/ports/device";

export const systemSettings: SystemSettings = {
  openForApp: openSettings,
  openLocation: () => sendIntent("android.settings.LOCATION_SOURCE_SETTINGS"),

  /** The library's own `enable()` never answers on Android 12, and always rejects on iOS. */
  enableBluetooth() {
    if (Platform.OS === "ios") return openSettings();
    return sendIntent("android.bluetooth.adapter.action.REQUEST_ENABLE").catch(() =>
      sendIntent("android.settings.BLUETOOTH_SETTINGS"),
    );
  },
};
