import { createStore } from "zustand/vanilla";

import { type ProblemCode, problemCodeOf } from "@/domain/problem";
import type { Ports } from "@/ports/ports";

import { createServices, type Services } from "./services";
import { createSettingsService } from "./settings/settingsService";

export type Launch =
  | { stage: "idle" | "starting" }
  | { stage: "ready"; services: Services }
  | { stage: "failed"; problem: ProblemCode };

/**
 * Starts the services once, and keeps them outside React: Android may rebuild the whole screen
 * while a recording carries on.
 */
export function createLauncher(ports: Ports) {
  const store = createStore<Launch>(() => ({ stage: "idle" }));
  const settings = createSettingsService(ports);

  /** Does nothing once started. After a failure, it tries again. */
  async function start(): Promise<void> {
    const { stage } = store.getState();
    if (stage === "starting" || stage === "ready") return;
    store.setState({ stage: "starting" }, true);
    try {
      await settings.load();
      store.setState({ stage: "ready", services: await createServices(ports, settings) }, true);
    } catch (error) {
      store.setState({ stage: "failed", problem: problemCodeOf(error) }, true);
    }
  }

  return { store, settings, start };
}

export type Launcher = ReturnType<typeof createLauncher>;
