import type { Spot } from "./plant";

/** What every simulated instrument's lock accepts. */
export const TEST_LOCK_CODE = "1234";

export interface ChannelBlueprint {
  label: string;
  quantity: string;
  min: number;
  max: number;
  position?: string;
  /** Where on the plant the sensor really is. The app is not told. */
  reads: Spot;
}

export type ParameterBlueprint = { label: string; role?: string; initial: number } & (
  | { type: "choice"; choices: string[] }
  | { type: "switch" }
  | { type: "number"; min: number; max: number; decimals: number; unit: string; step: number }
);

export interface Blueprint {
  kind: string;
  model: string;
  serial: string;
  firmware: string;
  batteryPercent: number;
  capabilities: string[];
  channels: ChannelBlueprint[];
  parameters: ParameterBlueprint[];
}

const EVERYTHING = ["parameters", "alarms", "alarmStorage", "lock", "zeroing", "firmware"];

const gauge = (label: string, reads: Spot, position?: string): ChannelBlueprint => ({
  label,
  quantity: "pressure",
  min: -1,
  max: 60,
  reads,
  position,
});

const thermometer = (label: string, reads: Spot, position?: string): ChannelBlueprint => ({
  label,
  quantity: "temperature",
  min: -50,
  max: 150,
  reads,
  position,
});

const choice = (role: string, label: string, choices: string[]): ParameterBlueprint => ({
  type: "choice",
  role,
  label,
  choices,
  initial: 0,
});

const SAMPLING_INTERVAL: ParameterBlueprint = {
  type: "number",
  role: "samplingInterval",
  label: "Sampling interval",
  min: 0.25,
  max: 60,
  decimals: 2,
  step: 0.25,
  unit: "s",
  initial: 0.5,
};

const AUTO_OFF: ParameterBlueprint = {
  type: "number",
  role: "autoOff",
  label: "Auto-off",
  min: 0,
  max: 120,
  decimals: 0,
  step: 5,
  unit: "min",
  initial: 30,
};

const MANIFOLD_CHANNELS = [
  gauge("LP", "lowSide", "lowSide"),
  gauge("HP", "highSide", "highSide"),
  thermometer("T1", "suctionLine", "suctionLine"),
  thermometer("T2", "liquidLine", "liquidLine"),
];

export const MANIFOLD: Blueprint = {
  kind: "manifold",
  model: "SG-M4",
  serial: "240117",
  firmware: "1.9.0",
  batteryPercent: 82,
  capabilities: EVERYTHING,
  channels: MANIFOLD_CHANNELS,
  parameters: [
    choice("units", "Units", ["bar, °C", "psi, °F", "kPa, °C"]),
    choice("refrigerant", "Refrigerant", ["R410A", "R32", "R134a", "R448A", "R290", "R744"]),
    SAMPLING_INTERVAL,
    AUTO_OFF,
    { type: "switch", label: "Backlight", initial: 1 },
  ],
};

/** Two gauges and no clamps. It has no lock, and leaves its alarms to the app. */
export const BASIC_MANIFOLD: Blueprint = {
  kind: "manifold",
  model: "SG-M2",
  serial: "230845",
  firmware: "2.3.1",
  batteryPercent: 64,
  capabilities: ["parameters", "alarms", "zeroing"],
  channels: MANIFOLD_CHANNELS.slice(0, 2),
  parameters: [choice("units", "Units", ["bar", "psi"]), AUTO_OFF],
};

export const LOW_SIDE_PROBE: Blueprint = {
  kind: "pressure",
  model: "SG-P1",
  serial: "240204",
  firmware: "1.2.0",
  batteryPercent: 58,
  capabilities: EVERYTHING,
  channels: [gauge("P", "lowSide", "lowSide")],
  parameters: [SAMPLING_INTERVAL, AUTO_OFF],
};

export const PRESSURE_PROBE: Blueprint = {
  ...LOW_SIDE_PROBE,
  serial: "240209",
  batteryPercent: 88,
  channels: [{ ...gauge("P", "highSide"), max: 160 }],
};

export const SUCTION_CLAMP: Blueprint = {
  kind: "temperature",
  model: "SG-T1",
  serial: "240388",
  firmware: "1.4.2",
  batteryPercent: 71,
  capabilities: ["parameters", "alarms", "alarmStorage", "firmware"],
  channels: [thermometer("T", "suctionLine", "suctionLine")],
  parameters: [SAMPLING_INTERVAL, AUTO_OFF],
};

export const CLAMP: Blueprint = {
  ...SUCTION_CLAMP,
  serial: "240391",
  batteryPercent: 76,
  channels: [thermometer("T", "liquidLine")],
};

export const AIR_PROBE: Blueprint = {
  ...SUCTION_CLAMP,
  model: "SG-T2",
  serial: "240455",
  batteryPercent: 45,
  capabilities: [],
  channels: [thermometer("T", "outdoorAir")],
  parameters: [],
};

export const VACUUM_PROBE: Blueprint = {
  kind: "vacuum",
  model: "SG-V1",
  serial: "240731",
  firmware: "1.0.4",
  batteryPercent: 94,
  capabilities: ["parameters", "alarms", "firmware"],
  channels: [{ label: "V", quantity: "vacuum", min: 0, max: 25_000, reads: "vacuum" }],
  parameters: [SAMPLING_INTERVAL, AUTO_OFF],
};

function psychrometer(serial: string, air: Spot, humidity: Spot): Blueprint {
  return {
    kind: "psychrometry",
    model: "SG-H1",
    serial,
    firmware: "1.1.0",
    batteryPercent: 67,
    capabilities: ["parameters", "alarms", "firmware"],
    channels: [
      thermometer("T", air),
      { label: "RH", quantity: "humidity", min: 0, max: 100, reads: humidity },
    ],
    parameters: [SAMPLING_INTERVAL],
  };
}

export const PSYCHROMETER = psychrometer("240562", "returnAir", "returnHumidity");
export const SUPPLY_PSYCHROMETER = psychrometer("240570", "supplyAir", "supplyHumidity");

export const TOOL_CASE = [
  MANIFOLD,
  PSYCHROMETER,
  VACUUM_PROBE,
  LOW_SIDE_PROBE,
  SUCTION_CLAMP,
  CLAMP,
  PRESSURE_PROBE,
  AIR_PROBE,
  SUPPLY_PSYCHROMETER,
  BASIC_MANIFOLD,
];
