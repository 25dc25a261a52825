/** Everything that a sensor can be put on, in bar gauge, °C, % RH and microns. */
export interface PlantValues {
  lowSide: number;
  highSide: number;
  suctionLine: number;
  liquidLine: number;
  outdoorAir: number;
  returnAir: number;
  returnHumidity: number;
  supplyAir: number;
  supplyHumidity: number;
  vacuum: number;
}

export interface PlantTime {
  /** Since the scenario was chosen. */
  seconds: number;
  /** Since a check's hold began, or 0. */
  heldSeconds: number;
}

type Scenario = (time: PlantTime) => PlantValues;

const ATMOSPHERE_BAR = 1.01325;
const AIR = {
  outdoorAir: 31,
  returnAir: 24,
  returnHumidity: 50,
  supplyAir: 13,
  supplyHumidity: 86,
};

const approach = (from: number, to: number, seconds: number, timeConstant: number) =>
  to + (from - to) * Math.exp(-seconds / timeConstant);

/** An R-410A system that is cooling, with a valve that hunts a little. */
function running(
  lowSide: number,
  highSide: number,
  suctionLine: number,
  liquidLine: number,
): Scenario {
  return ({ seconds }) => {
    const hunt = Math.sin(seconds / 9);
    return {
      ...AIR,
      lowSide: lowSide + 0.06 * hunt,
      highSide: highSide + 0.1 * Math.sin(seconds / 14),
      suctionLine: suctionLine - 0.1 * hunt,
      liquidLine: liquidLine + 0.1 * Math.sin(seconds / 20),
      vacuum: approach(320, 420, seconds, 300),
    };
  };
}

function standing(gaugeBar: number, celsius: number, vacuum: number): PlantValues {
  const pipes = { suctionLine: celsius, liquidLine: celsius, outdoorAir: celsius };
  return { ...AIR, ...pipes, lowSide: gaugeBar, highSide: gaugeBar, vacuum };
}

/** Nitrogen at 40 bar and 25 °C when the hold begins. */
function underNitrogen(coolsByK: number, leaksBarPerMinute: number): Scenario {
  return ({ heldSeconds }) => {
    const celsius = approach(25, 25 - coolsByK, heldSeconds, 30);
    const sealedBar = ((40 + ATMOSPHERE_BAR) * (celsius + 273.15)) / 298.15 - ATMOSPHERE_BAR;
    const gaugeBar = Math.max(0, sealedBar - (leaksBarPerMinute * heldSeconds) / 60);
    return standing(gaugeBar, celsius, 760_000);
  };
}

/** The pump pulls down to 250 microns in about 20 s. `rise` is what follows its isolation. */
function underVacuum(rise: (heldSeconds: number) => number): Scenario {
  return ({ seconds, heldSeconds }) =>
    standing(-0.99, 22, approach(60_000, 250, seconds, 3) + rise(heldSeconds));
}

export const SCENARIOS = {
  Healthy: running(8.34, 24.6, 11.4, 36.8),
  Undercharged: running(6.6, 21.6, 17.5, 36.1),
  Overcharged: running(9.2, 29.4, 10.9, 37.2),
  "Tight but cooling": underNitrogen(8, 0),
  Leaking: underNitrogen(0, 0.5),
  Dry: underVacuum((held) => approach(0, 170, held, 20)),
  Wet: underVacuum((held) => approach(0, 1200, held, 20)),
  "Leaking under vacuum": underVacuum((held) => 12 * held),
};

export type ScenarioName = keyof typeof SCENARIOS;

/** What the simulated system's nameplate says. */
export const NAMEPLATE_SUBCOOLING_K = 5.5;
