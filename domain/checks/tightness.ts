import { exceeds, extent } from "@/utils/statistics";

import { createHold, type Hold, medianOf, type Shortfall } from "./hold";

export interface TightnessPoint {
  seconds: number;
  gaugeBar: number;
  celsius: number;
}

export interface TightnessCriteria {
  holdSeconds: number;
  /** Of the starting gauge pressure. */
  tolerancePercent: number;
  atmosphereBar: number;
}

export interface TightnessFigures {
  heldSeconds: number;
  start: TightnessPoint;
  end: TightnessPoint;
  expectedBar: number;
  /** Corrected for temperature. Negative when the pressure is above the expected one. */
  lossBar: number;
  toleranceBar: number;
}

type Doubt = Shortfall | "pressureTooLow" | "temperatureMoved" | "pressureRose";

export type TightnessOutcome =
  | { verdict: "pass" | "fail"; figures: TightnessFigures }
  | { verdict: "inconclusive"; doubt: Doubt; figures: TightnessFigures | null };

export const LEAST_TEST_BAR = 1;
export const MOST_TEMPERATURE_SWING_K = 10;
const ZERO_CELSIUS_K = 273.15;

/** In a closed volume, absolute pressure follows absolute temperature. */
export function expectedGaugeBar(
  start: TightnessPoint,
  celsius: number,
  atmosphereBar: number,
): number {
  const ratio = (celsius + ZERO_CELSIUS_K) / (start.celsius + ZERO_CELSIUS_K);
  return (start.gaugeBar + atmosphereBar) * ratio - atmosphereBar;
}

export function createTightnessHold(holdSeconds: number): Hold<TightnessPoint> {
  return createHold(holdSeconds, (window) => ({
    seconds: medianOf(window, "seconds"),
    gaugeBar: medianOf(window, "gaugeBar"),
    celsius: medianOf(window, "celsius"),
  }));
}

/** The outcome if the hold ended now. */
export function judgeTightnessHold(
  hold: Hold<TightnessPoint>,
  { tolerancePercent, atmosphereBar }: TightnessCriteria,
): TightnessOutcome {
  const medians = hold.medians();
  const shortfall = hold.shortfall();
  const [start, end] = [medians[0], medians.at(-1)];
  if (!start || !end) {
    return { verdict: "inconclusive", doubt: shortfall ?? "readingsMissing", figures: null };
  }

  const expectedBar = expectedGaugeBar(start, end.celsius, atmosphereBar);
  const lossBar = expectedBar - end.gaugeBar;
  const toleranceBar = (start.gaugeBar * tolerancePercent) / 100;
  const heldSeconds = hold.heldSeconds();
  const figures = { heldSeconds, start, end, expectedBar, lossBar, toleranceBar };
  const inconclusive = (doubt: Doubt) => ({ verdict: "inconclusive" as const, doubt, figures });
  const { min: coldest, max: warmest } = extent(medians.map(({ celsius }) => celsius));

  if (start.gaugeBar < LEAST_TEST_BAR) return inconclusive("pressureTooLow");
  if (exceeds(warmest - coldest, MOST_TEMPERATURE_SWING_K)) return inconclusive("temperatureMoved");
  if (exceeds(lossBar, toleranceBar)) return { verdict: "fail", figures };
  if (shortfall) return inconclusive(shortfall);
  if (exceeds(-lossBar, toleranceBar)) return inconclusive("pressureRose");
  return { verdict: "pass", figures };
}

/** Takes a point a second, from the start of the hold. */
export function judgeTightness(
  points: TightnessPoint[],
  criteria: TightnessCriteria,
): TightnessOutcome {
  const hold = createTightnessHold(criteria.holdSeconds);
  points
    .filter(({ gaugeBar, celsius }) => Number.isFinite(gaugeBar) && Number.isFinite(celsius))
    .forEach(hold.add);
  return judgeTightnessHold(hold, criteria);
}
