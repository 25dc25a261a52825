import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { DeviceLocale } from "@/ports/device";
import type { Question } from "@/ports/dialogs";
import type { Ports } from "@/ports/ports";

import { createNodeFiles } from "./files";
import { createNodeSqlite } from "./sqlite";
import type { Simulator } from "../simulator/simulator";

export const BRITISH: DeviceLocale = {
  languageCodes: ["en"],
  regionCode: "GB",
  measurementSystem: "uk",
  decimalSeparator: ".",
};

/** What a person holding the phone would notice, and what they would choose when asked. */
interface Observed {
  vibrations: number;
  keptAwakeFor: Set<string>;
  runsInBackground: boolean;
  openedSettings: string[];
  sharedPaths: string[];
  openDialog: (Question<string> & { press: (label: string) => void }) | null;
  pathToPick: string | null;
}

/** A phone for tests and benchmarks, with a real SQLite and real files in `folder`. */
export function createNodePhone(folder: string, simulator: Simulator, locale = BRITISH) {
  const observed: Observed = {
    vibrations: 0,
    keptAwakeFor: new Set(),
    runsInBackground: false,
    openedSettings: [],
    sharedPaths: [],
    openDialog: null,
    pathToPick: null,
  };
  const scratchPath = () => path.join(folder, randomUUID());
  const openSettings = (page: string) => () =>
    Promise.resolve(void observed.openedSettings.push(page));
  const runInBackground = (runs: boolean) => () =>
    Promise.resolve(void (observed.runsInBackground = runs));

  const ports: Ports = {
    radio: simulator.radio,
    firmwareFeed: simulator.firmwareFeed,
    sqlite: createNodeSqlite(path.join(folder, "sightglass.db")),
    files: createNodeFiles(folder),
    locale,
    storage: {
      getItem(key) {
        const file = path.join(folder, key);
        return Promise.resolve(fs.existsSync(file) ? fs.readFileSync(file, "utf8") : null);
      },
      setItem: (key, value) => Promise.resolve(fs.writeFileSync(path.join(folder, key), value)),
    },
    cryptography: {
      newUuid: randomUUID,
      sha256Hex: (bytes) => Promise.resolve(createHash("sha256").update(bytes).digest("hex")),
    },
    printer: {
      // The "PDF" holds the HTML. The browser tests lay documents out for real.
      printToPdf(html) {
        const file = scratchPath();
        fs.writeFileSync(file, html);
        return Promise.resolve(pathToFileURL(file).href);
      },
    },
    shareSheet: {
      share: (uri) => Promise.resolve(void observed.sharedPaths.push(fileURLToPath(uri))),
    },
    filePicker: {
      pick() {
        if (observed.pathToPick === null) return Promise.resolve(null);
        const copy = scratchPath();
        fs.copyFileSync(observed.pathToPick, copy);
        return Promise.resolve(pathToFileURL(copy).href);
      },
    },
    dialogs: {
      ask: (question) =>
        new Promise((resolve) => {
          function press(label: string): void {
            observed.openDialog = null;
            resolve(question.choices.find((choice) => choice.label === label)?.answer ?? null);
          }
          observed.openDialog = { ...question, press };
        }),
    },
    vibrator: { vibrate: () => void (observed.vibrations += 1) },
    screenWake: {
      hold: (reason) => void observed.keptAwakeFor.add(reason),
      release: (reason) => void observed.keptAwakeFor.delete(reason),
    },
    systemSettings: {
      openForApp: openSettings("app"),
      openLocation: openSettings("location"),
      enableBluetooth: openSettings("bluetooth"),
    },
    backgroundRecording: { start: runInBackground(true), stop: runInBackground(false) },
  };

  return { folder, ports, observed };
}
