import { type RefrigerantName, REFRIGERANTS } from "./refrigerant";

export type SaturationCurve = "dew" | "bubble";

/** Null outside the table: a clamped or extrapolated value would mislead whoever is charging. */
export function saturationCelsius(
  refrigerant: RefrigerantName,
  curve: SaturationCurve,
  absoluteBar: number,
): number | null {
  const { celsius, [curve]: bars } = REFRIGERANTS[refrigerant];
  const above = bars.findIndex((bar, row) => row > 0 && bar >= absoluteBar);
  const [lowBar, highBar] = [bars[above - 1], bars[above]];
  const [lowCelsius, highCelsius] = [celsius[above - 1], celsius[above]];
  if (lowBar === undefined || highBar === undefined || absoluteBar < lowBar) return null;
  if (lowCelsius === undefined || highCelsius === undefined) return null;

  // Temperature is nearly linear in ln p (Clausius–Clapeyron).
  const fraction = Math.log(absoluteBar / lowBar) / Math.log(highBar / lowBar);
  return lowCelsius + fraction * (highCelsius - lowCelsius);
}

export type OutsideTable = "belowTable" | "aboveTable" | "aboveCritical";

/** Why `saturationCelsius` had no answer for this pressure. */
export function whyOutsideTable(
  refrigerant: RefrigerantName,
  curve: SaturationCurve,
  absoluteBar: number,
): OutsideTable {
  const table = REFRIGERANTS[refrigerant];
  if (table[curve].every((bar) => bar > absoluteBar)) return "belowTable";
  return table.endsAtCriticalPoint ? "aboveCritical" : "aboveTable";
}
