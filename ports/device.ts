export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface Cryptography {
  newUuid: () => string;
  sha256Hex: (bytes: Uint8Array) => Promise<string>;
}

export interface DeviceLocale {
  /** The user's languages, such as "de", the preferred one first. */
  languageCodes: string[];
  regionCode: string | null;
  measurementSystem: "metric" | "us" | "uk" | null;
  decimalSeparator: string | null;
}

export interface Vibrator {
  vibrate: () => void;
}

/** Keeps the screen on while any reason is held. Neither call fails. */
export interface ScreenWake {
  hold: (reason: "recording" | "firmware") => void;
  release: (reason: "recording" | "firmware") => void;
}

export interface SystemSettings {
  openForApp: () => Promise<void>;
  openLocation: () => Promise<void>;
  /** Android asks the user directly. iOS allows no such thing, and opens its settings. */
  enableBluetooth: () => Promise<void>;
}
