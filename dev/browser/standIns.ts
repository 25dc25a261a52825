import { readDeviceLocale } from "@/adapters/locale";
import type { Ports } from "@/ports/ports";
import { Appearance, TextInput } from "react-native";

import { dialogs } from "./DialogHost";
import { createBrowserDocuments } from "./documents";
import { createMemoryFiles } from "./files";
import { createBrowserSqlite } from "./sqlite";

const explain = (page: string) => async () => {
  const message = `On a phone, this opens ${page}. Here, use the simulator’s panel.`;
  await dialogs.ask({ title: "System settings", message, choices: [], cancelLabel: "OK" });
};

/** Fills in where React Native for Web differs from a phone. */
function mendReactNative(): void {
  Object.assign(Appearance, { setColorScheme: () => undefined });
  // The bottom sheet calls this whenever one of its fields loses focus.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  document.head.insertAdjacentHTML(
    "beforeend",
    "<style>input, textarea { outline: none; scroll-margin: 80px }</style>",
  );
}

/** What a browser lacks. */
export function createBrowserStandIns(): Partial<Ports> {
  mendReactNative();
  const files = createMemoryFiles();
  const locale = readDeviceLocale();
  return {
    ...createBrowserDocuments(files),
    files,
    dialogs,
    locale: { ...locale, measurementSystem: locale.regionCode === "US" ? "us" : "metric" },
    sqlite: createBrowserSqlite(files),
    systemSettings: {
      openForApp: explain("the app’s settings"),
      openLocation: explain("the location settings"),
      enableBluetooth: explain("the Bluetooth switch"),
    },
  };
}
