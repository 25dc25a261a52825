import type { Quantity } from "@/domain/measurement/quantity";

/** A shown value is the stored one times `factor`, plus `offset`. */
export interface Unit {
  symbol: string;
  factor: number;
  offset: number;
  /** How many decimals a reading is shown with. */
  decimals: number;
}

const PASCALS_PER_BAR = 100_000;
const PASCALS_PER_PSI = 6894.757293168;
const PASCALS_PER_MICRON = 101_325 / 760_000;
const KILOGRAMS_PER_POUND = 0.45359237;
const METRES_PER_FOOT = 0.3048;
const FAHRENHEIT_PER_KELVIN = 1.8;

function unit(symbol: string, factor: number, decimals: number, offset = 0): Unit {
  return { symbol, factor, offset, decimals };
}

export const PRESSURE_UNIT_NAMES = ["bar", "kPa", "MPa", "psi"] as const;
export const VACUUM_UNIT_NAMES = ["microns", "Pa", "mbar", "Torr"] as const;
export const UNIT_SYSTEMS = ["metric", "imperial"] as const;

export interface UnitChoice {
  system: (typeof UNIT_SYSTEMS)[number];
  pressure: (typeof PRESSURE_UNIT_NAMES)[number];
  vacuum: (typeof VACUUM_UNIT_NAMES)[number];
}

export const METRIC: UnitChoice = { system: "metric", pressure: "bar", vacuum: "microns" };
export const IMPERIAL: UnitChoice = { system: "imperial", pressure: "psi", vacuum: "microns" };

const PRESSURE_UNITS: Record<UnitChoice["pressure"], Unit> = {
  bar: unit("bar", 1, 2),
  kPa: unit("kPa", PASCALS_PER_BAR / 1e3, 0),
  MPa: unit("MPa", PASCALS_PER_BAR / 1e6, 3),
  psi: unit("psi", PASCALS_PER_BAR / PASCALS_PER_PSI, 1),
};

const VACUUM_UNITS: Record<UnitChoice["vacuum"], Unit> = {
  microns: unit("microns", 1, 0),
  Pa: unit("Pa", PASCALS_PER_MICRON, 1),
  mbar: unit("mbar", PASCALS_PER_MICRON / 100, 3),
  Torr: unit("Torr", 1 / 1000, 3),
};

const SYSTEM_UNITS = {
  metric: {
    temperature: unit("°C", 1, 1),
    temperatureDifference: unit("K", 1, 1),
    mass: unit("kg", 1, 2),
    altitude: unit("m", 1, 0),
  },
  imperial: {
    temperature: unit("°F", FAHRENHEIT_PER_KELVIN, 1, 32),
    temperatureDifference: unit("°F", FAHRENHEIT_PER_KELVIN, 1),
    mass: unit("lb", 1 / KILOGRAMS_PER_POUND, 1),
    altitude: unit("ft", 1 / METRES_PER_FOOT, 0),
  },
};

export function unitsFor(choice: UnitChoice): Record<Quantity, Unit> {
  const vacuum = VACUUM_UNITS[choice.vacuum];
  return {
    ...SYSTEM_UNITS[choice.system],
    pressure: PRESSURE_UNITS[choice.pressure],
    vacuum,
    vacuumRate: { ...vacuum, symbol: `${vacuum.symbol}/min` },
    humidity: unit("% RH", 1, 1),
  };
}

export function toUnit(storedValue: number, { factor, offset }: Unit): number {
  return storedValue * factor + offset;
}

export function fromUnit(shownValue: number, { factor, offset }: Unit): number {
  return (shownValue - offset) / factor;
}
