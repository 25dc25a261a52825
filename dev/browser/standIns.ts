import type { Ports } from "@/ports/ports";
import { TextInput } from "react-native";

import { dialogs } from "./DialogHost";
import { createBrowserDocuments } from "./documents";
import { createMemoryFiles } from "./files";
import { createBrowserSqlite } from "./sqlite";

const explain = (page: string) => async () => {
  const message = `On a phone, this opens ${page}. Here, use the simulator’s panel.`;
  await dialogs.ask({ title: "System settings", message, choices: [], cancelLabel: "OK" });
};

/** Makes a browser's text fields behave and look like a phone's. */
function mendTextInputs(): void {
  // The bottom sheet calls this whenever one of its fields loses focus.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  document.head.insertAdjacentHTML("beforeend", "<style>input, textarea { outline: none }</style>");
}

/** What a browser lacks. */
export function createBrowserStandIns(): Partial<Ports> {
  mendTextInputs();
  const files = createMemoryFiles();
  return {
    ...createBrowserDocuments(files),
    files,
    dialogs,
    sqlite: createBrowserSqlite(files),
    systemSettings: {
      openForApp: explain("the app’s settings"),
      openLocation: explain("the location settings"),
      enableBluetooth: explain("the Bluetooth switch"),
    },
  };
}
