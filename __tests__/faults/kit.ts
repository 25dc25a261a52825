import {
  AIR_PROBE,
  BASIC_MANIFOLD,
  CLAMP,
  MANIFOLD,
  PRESSURE_PROBE,
  PSYCHROMETER,
  SUPPLY_PSYCHROMETER,
  VACUUM_PROBE,
} from "@/dev/simulator/blueprints";

/** Its glide keeps the dew and bubble curves apart. */
export const REFRIGERANT = "R-448A";

const SAMPLING_INTERVAL = MANIFOLD.parameters.find(({ role }) => role === "samplingInterval");

function setUp(blueprint, samplingSeconds, positions = []) {
  return {
    ...blueprint,
    id: `${blueprint.model}/${blueprint.serial}`,
    samplingMs: samplingSeconds * 1000,
    parameters: [{ ...SAMPLING_INTERVAL, initial: samplingSeconds }],
    channels: blueprint.channels.map((one, index) => ({ ...one, position: positions[index] })),
  };
}

/** Eight instruments with fourteen channels. Most sample slowly, which keeps a whole day cheap. */
export const KIT = [
  setUp(MANIFOLD, 3, ["lowSide", "highSide", "suctionLine", "liquidLine"]),
  setUp(PSYCHROMETER, 10, ["returnAir", "returnAir"]),
  setUp(SUPPLY_PSYCHROMETER, 20, ["supplyAir", "supplyAir"]),
  setUp(VACUUM_PROBE, 8),
  setUp(PRESSURE_PROBE, 1),
  setUp(CLAMP, 5),
  setUp(AIR_PROBE, 60, ["outdoorAir"]),
  setUp(BASIC_MANIFOLD, 30),
];

export const CHANNELS = KIT.flatMap((instrument) =>
  instrument.channels.map((channel, index) => ({
    ...channel,
    index,
    instrument,
    key: `${instrument.id}/${index}`,
  })),
);
