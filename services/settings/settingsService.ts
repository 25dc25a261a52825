import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Ports } from "@/ports/ports";
import { createTaskQueue } from "@/utils/taskQueue";

import { readSettings, type Settings } from "./settings";
import { createFormat, type FormatChoices } from "../wording/format";

const SETTINGS_KEY = "sightglass.settings";

function formatChoices(settings: Settings): FormatChoices {
  const { language, unitSystem, pressureUnit, vacuumUnit } = settings;
  return { language, system: unitSystem, pressure: pressureUnit, vacuum: vacuumUnit };
}

export function createSettingsService({ storage, locale }: Pick<Ports, "storage" | "locale">) {
  const store = createStore<Settings>(() => readSettings(null, locale));
  const formatStore = createStore(() => createFormat(formatChoices(store.getState()), locale));
  const enqueue = createTaskQueue();

  store.subscribe((settings, before) => {
    if (shallow(formatChoices(settings), formatChoices(before))) return;
    formatStore.setState(createFormat(formatChoices(settings), locale));
  });

  return {
    store,
    /** Words, numbers and dates in the chosen language and units. */
    formatStore,

    /** Storage that cannot be read counts as empty, so that the app still starts. */
    load: async () => {
      const json = await storage.getItem(SETTINGS_KEY).catch(() => null);
      store.setState(readSettings(json, locale));
    },

    /** Applies at once. The promise says whether the change will also survive a restart. */
    update: (changes: Partial<Settings>): Promise<void> => {
      store.setState(changes);
      return enqueue(() => storage.setItem(SETTINGS_KEY, JSON.stringify(store.getState())));
    },
  };
}

export type SettingsService = ReturnType<typeof createSettingsService>;
