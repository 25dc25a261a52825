import type { Services } from "@/services/services";

import { Key, Line } from "./controls";
import { addSampleData } from "../samples/sampleData";
import { FEED_MOODS } from "../simulator/firmwareFeed";
import { NAMEPLATE_SUBCOOLING_K, type ScenarioName, SCENARIOS } from "../simulator/scenarios";
import type { Simulator } from "../simulator/simulator";

const BLUETOOTH_STATES = ["ready", "off", "permissionDenied", "locationOff"] as const;
const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
const SHORT_HOLDS = { tightnessHoldMinutes: 2, evacuationHoldMinutes: 2 };

export function WorldControls({
  simulator,
  services,
}: {
  simulator: Simulator;
  services: Services;
}) {
  const { radio, plant, firmwareFeed, instruments } = simulator;
  const { settings, notices } = services;
  const moveAll = (inRange: boolean) => instruments.forEach((one) => one.setInRange(inRange));

  function play(name: ScenarioName): void {
    plant.play(name);
    settings.update(SHORT_HOLDS).catch(notices.report);
  }

  function addSamples(): void {
    addSampleData(services).then(() => notices.confirm("Sample data added"), notices.report);
  }

  return (
    <>
      <Line label="Bluetooth">
        {BLUETOOTH_STATES.map((state) => (
          <Key
            key={state}
            label={state}
            isOn={radio.availability() === state}
            onPress={() => radio.setAvailability(state)}
          />
        ))}
      </Line>
      <Line label="All probes">
        <Key label="out of range" onPress={() => moveAll(false)} />
        <Key label="back in range" onPress={() => moveAll(true)} />
      </Line>
      <Line label={`System (nameplate subcooling ${NAMEPLATE_SUBCOOLING_K} K)`}>
        {SCENARIO_NAMES.map((name) => (
          <Key
            key={name}
            label={name}
            isOn={plant.scenario() === name}
            onPress={() => play(name)}
          />
        ))}
      </Line>
      <Line label="Feed">
        {FEED_MOODS.map((mood) => (
          <Key
            key={mood}
            label={mood}
            isOn={firmwareFeed.mood() === mood}
            onPress={() => firmwareFeed.setMood(mood)}
          />
        ))}
      </Line>
      <Line label="Records">
        <Key label="Add sample data" onPress={addSamples} />
      </Line>
    </>
  );
}
