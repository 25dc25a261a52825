import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Ports } from "@/ports/ports";

import { createBackgroundRecording } from "./backgroundRecording";
import { createBleTransport } from "./bluetooth/transport";
import { cryptography } from "./cryptography";
import { dialogs } from "./dialogs";
import { filePicker, printer, shareSheet } from "./documents";
import { files } from "./files";
import { createHttpFirmwareFeed } from "./httpFirmwareFeed";
import { readDeviceLocale } from "./locale";
import { screenWake } from "./screenWake";
import { sqlite } from "./sqlite";
import { systemSettings } from "./systemSettings";
import { vibrator } from "./vibrator";

export function createPhonePorts(): Ports {
  return {
    radio: createBleTransport(),
    firmwareFeed: createHttpFirmwareFeed(process.env.EXPO_PUBLIC_FIRMWARE_FEED_URL),
    backgroundRecording: createBackgroundRecording(),
    locale: readDeviceLocale(),
    storage: AsyncStorage,
    sqlite,
    files,
    printer,
    shareSheet,
    filePicker,
    dialogs,
    cryptography,
    vibrator,
    screenWake,
    systemSettings,
  };
}
