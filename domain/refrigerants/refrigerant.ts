import tables from "./tables.json";

export type RefrigerantName = keyof typeof tables;

export interface Refrigerant {
  /** ASHRAE 34, such as "A2L". */
  safetyClass: string;
  /** Global warming potential over 100 years. */
  gwp: number;
  /** True of a pure fluid. A blend's table stops a few kelvin short of it. */
  endsAtCriticalPoint: boolean;
  celsius: number[];
  /** Absolute pressure in bar, at each temperature, where liquid starts to boil. */
  bubble: number[];
  /** Absolute pressure in bar, at each temperature, where the last liquid is gone. */
  dew: number[];
}

/** Written by scripts/refrigerants/generate_tables.py. */
export const REFRIGERANTS: Record<RefrigerantName, Refrigerant> = tables;
export const REFRIGERANT_NAMES = Object.keys(tables) as RefrigerantName[];

function lettersAndDigits(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, "");
}

/** Accepts the trade's spellings: "R-410A", "R410A", "r 410a". */
export function findRefrigerant(spelling: string): RefrigerantName | null {
  const wanted = lettersAndDigits(spelling);
  return REFRIGERANT_NAMES.find((name) => lettersAndDigits(name) === wanted) ?? null;
}

export function tonnesOfCo2Equivalent(name: RefrigerantName, chargeKg: number): number {
  return (chargeKg * REFRIGERANTS[name].gwp) / 1000;
}
