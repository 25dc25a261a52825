import type { BackgroundRecording } from "./backgroundRecording";
import type { BleTransport } from "./bleTransport";
import type {
  Cryptography,
  DeviceLocale,
  KeyValueStorage,
  ScreenWake,
  SystemSettings,
  Vibrator,
} from "./device";
import type { Dialogs } from "./dialogs";
import type { FilePicker, Printer, ShareSheet } from "./documents";
import type { Files } from "./files";
import type { FirmwareFeed } from "./firmwareFeed";
import type { Sqlite } from "./sqlite";

/** Everything outside the app. An entry point builds these and hands them in. */
export interface Ports {
  radio: BleTransport;
  firmwareFeed: FirmwareFeed;
  sqlite: Sqlite;
  storage: KeyValueStorage;
  files: Files;
  printer: Printer;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  dialogs: Dialogs;
  cryptography: Cryptography;
  locale: DeviceLocale;
  vibrator: Vibrator;
  screenWake: ScreenWake;
  systemSettings: SystemSettings;
  backgroundRecording: BackgroundRecording;
}
