import type { Services } from "@/services/services";

import { type Blueprint, TOOL_CASE } from "./blueprints";
import { createFakeFirmwareFeed } from "./firmwareFeed";
import { createInstrument } from "./instrument";
import { createPlant } from "./plant";
import { createSimulatedRadio } from "./radio";

/** Slow enough to watch a progress bar. */
const FIRMWARE_CHUNK_MS = 15;

/** The world around the phone: a system, the instruments on it, the radio and the firmware feed. */
export function createSimulator(blueprints: Blueprint[] = TOOL_CASE, chunkMs = FIRMWARE_CHUNK_MS) {
  const plant = createPlant();
  const instruments = blueprints.map((blueprint) => createInstrument(blueprint, plant, chunkMs));

  return {
    plant,
    instruments,
    radio: createSimulatedRadio(instruments),
    firmwareFeed: createFakeFirmwareFeed(),

    instrument(blueprint: Blueprint) {
      const found = instruments.find((instrument) => instrument.blueprint === blueprint);
      if (!found) throw new Error(`${blueprint.model} ${blueprint.serial} is not simulated`);
      return found;
    },

    /** Plays the technician who shuts the valves as a check's hold begins. */
    followChecks({ checks }: Services) {
      return checks.store.subscribe(({ hold }, before) => {
        if (before.hold?.secondsLeft === null && hold?.secondsLeft) plant.beginHold();
      });
    },
  };
}

export type Simulator = ReturnType<typeof createSimulator>;
