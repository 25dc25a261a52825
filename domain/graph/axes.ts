import { scaleLinear, scaleLog, scaleTime } from "d3-scale";

import type { SeriesQuantity } from "@/domain/measurement/quantity";
import { toUnit, type Unit } from "@/domain/units/units";

import type { TimeRange } from "./graphData";

export interface ValueAxis {
  /** From a stored value to its distance below the top of the panel. */
  yOf: (storedValue: number) => number;
  /** In the shown unit. */
  ticks: { y: number; value: number }[];
}

/** Any less, and a sensor's noise would fill the panel and look like trouble. */
const LEAST_HEIGHT: Record<Exclude<SeriesQuantity, "vacuum">, number> = {
  pressure: 0.5,
  temperature: 2,
  temperatureDifference: 2,
  humidity: 5,
  vacuumRate: 10,
};
const LOWEST_MICRONS = 1;
const VALUE_TICKS = 3;

export function linearAxis(
  { min, max }: { min: number; max: number },
  quantity: keyof typeof LEAST_HEIGHT,
  unit: Unit,
  height: number,
): ValueAxis {
  const padding = Math.max(0, LEAST_HEIGHT[quantity] - (max - min)) / 2;
  const domain = [toUnit(min - padding, unit), toUnit(max + padding, unit)];
  const scale = scaleLinear(domain, [height, 0]).nice(VALUE_TICKS);
  const yOfZero = scale(toUnit(0, unit));
  const yPerUnit = scale(toUnit(1, unit)) - yOfZero;
  return {
    yOf: (value) => yOfZero + value * yPerUnit,
    ticks: scale.ticks(VALUE_TICKS).map((value) => ({ value, y: scale(value) })),
  };
}

/** A pull-down crosses several decades, and only the last one decides anything. */
export function vacuumAxis(
  { min, max }: { min: number; max: number },
  unit: Unit,
  height: number,
): ValueAxis {
  const shown = (microns: number) => toUnit(Math.max(microns, LOWEST_MICRONS), unit);
  const lowest = Math.floor(Math.log10(shown(min)));
  const highest = Math.max(Math.ceil(Math.log10(shown(max))), lowest + 1);
  const scale = scaleLog([10 ** lowest, 10 ** highest], [height, 0]);
  const decades = Array.from({ length: highest - lowest + 1 }, (_, step) => 10 ** (lowest + step));
  const values = decades.length > 2 ? decades : [1, 2, 5, 10].map((step) => step * 10 ** lowest);
  return {
    yOf: (microns) => scale(shown(microns)),
    ticks: values.map((value) => ({ value, y: scale(value) })),
  };
}

const TIME_LABEL_WIDTH = 72;

/** Round local times, no more of them than fit side by side. */
export function timeTicks({ from, to }: TimeRange, width: number): number[] {
  const room = Math.max(2, Math.floor(width / TIME_LABEL_WIDTH));
  const scale = scaleTime().domain([from, to]);
  // The scale takes its count only as a hint, and may give twice as many.
  for (let hint = room; hint > 0; hint--) {
    const ticks = scale
      .ticks(hint)
      .map(Number)
      .filter((at) => at % 1000 === 0);
    if (ticks.length <= room) return ticks;
  }
  return [from];
}
