import { createSteadyClock } from "@/utils/steadyClock";

import { seededRandom } from "./random";
import { type PlantValues, type ScenarioName, SCENARIOS } from "./scenarios";

export type Spot = keyof PlantValues;

const NOISE: Partial<PlantValues> = {
  lowSide: 0.008,
  highSide: 0.008,
  returnHumidity: 0.15,
  supplyHumidity: 0.15,
  vacuum: 1,
};
const TEMPERATURE_NOISE = 0.04;

/** The one refrigeration system that all simulated instruments read. */
export function createPlant() {
  const clock = createSteadyClock();
  const random = seededRandom(410);
  let scenario: ScenarioName = "Healthy";
  let chosenAt = clock.now();
  let holdBeganAt: number | null = null;

  const secondsSince = (at: number | null) => (at === null ? 0 : (clock.now() - at) / 1000);

  return {
    scenario: () => scenario,

    play(name: ScenarioName): void {
      scenario = name;
      chosenAt = clock.now();
      holdBeganAt = null;
    },

    /** The valves are shut: from now on the system cools, leaks or boils off its moisture. */
    beginHold(): void {
      holdBeganAt = clock.now();
    },

    read(spot: Spot): number {
      const time = { seconds: secondsSince(chosenAt), heldSeconds: secondsSince(holdBeganAt) };
      return (
        SCENARIOS[scenario](time)[spot] + (2 * random() - 1) * (NOISE[spot] ?? TEMPERATURE_NOISE)
      );
    },
  };
}

export type Plant = ReturnType<typeof createPlant>;
