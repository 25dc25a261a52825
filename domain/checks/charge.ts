import { RUNNING_LIFT_K } from "@/domain/live/calculations";
import { exceeds, extent, median } from "@/utils/statistics";

import {
  CHARGE_HINTS,
  type ChargeHint,
  levelOf,
  USUAL_SUBCOOLING,
  USUAL_SUPERHEAT,
} from "./chargeHint";
import { createHold, lastWindow, medianOf } from "./hold";
import { targetSuperheatKelvin } from "./targetSuperheat";

/** Null where there was no fresh reading. */
export interface ChargeReadings {
  superheatK: number | null;
  subcoolingK: number | null;
  evaporatingCelsius: number | null;
  condensingCelsius: number | null;
  outdoorCelsius: number | null;
  wetBulbCelsius: number | null;
}

export interface ChargePoint extends ChargeReadings {
  seconds: number;
}

export type ChargeCriteria = { toleranceK: number } & (
  | {
      meteringDevice: "fixedOrifice";
      /** Null, as is the wet bulb, where a probe gives it. */
      typedOutdoorCelsius: number | null;
      typedWetBulbCelsius: number | null;
    }
  | { meteringDevice: "expansionValve"; nameplateSubcoolingK: number }
);

export interface ChargeFigures extends ChargeReadings {
  /** Of the judged value: superheat for a fixed orifice, subcooling for a valve. */
  actualK: number | null;
  targetK: number | null;
  /** So little superheat that liquid may reach the compressor. */
  floodingRisk: boolean;
}

export type ChargeOutcome = { figures: ChargeFigures } & (
  | { verdict: "pass" }
  | { verdict: "fail"; hint: ChargeHint | null }
  | { verdict: "inconclusive"; doubt: "notSteady" | "notRunning" | "noTarget" | "inputMissing" }
);

export const STEADY_SECONDS = 180;
export const STEADY_WITHIN_K = 1;
export const LEAST_SAFE_SUPERHEAT_K = 2;

const JUDGED_FIELD = { fixedOrifice: "superheatK", expansionValve: "subcoolingK" } as const;

function figuresOf(points: ChargePoint[], criteria: ChargeCriteria): ChargeFigures {
  const recent = lastWindow(points);
  function latest(field: keyof ChargeReadings): number | null {
    const values = recent.map((point) => point[field]).filter((value) => value !== null);
    return values.length > recent.length / 2 ? median(values) : null;
  }

  const superheatK = latest("superheatK");
  const measured = {
    superheatK,
    subcoolingK: latest("subcoolingK"),
    evaporatingCelsius: latest("evaporatingCelsius"),
    condensingCelsius: latest("condensingCelsius"),
    actualK: latest(JUDGED_FIELD[criteria.meteringDevice]),
    floodingRisk: superheatK !== null && superheatK < LEAST_SAFE_SUPERHEAT_K,
  };
  if (criteria.meteringDevice === "expansionValve") {
    const targetK = criteria.nameplateSubcoolingK;
    return { ...measured, outdoorCelsius: null, wetBulbCelsius: null, targetK };
  }

  const outdoorCelsius = criteria.typedOutdoorCelsius ?? latest("outdoorCelsius");
  const wetBulbCelsius = criteria.typedWetBulbCelsius ?? latest("wetBulbCelsius");
  const hasAir = outdoorCelsius !== null && wetBulbCelsius !== null;
  const targetK = hasAir ? targetSuperheatKelvin(outdoorCelsius, wetBulbCelsius) : null;
  return { ...measured, outdoorCelsius, wetBulbCelsius, targetK };
}

function isSteady(points: ChargePoint[], field: keyof ChargeReadings): boolean {
  const since = (points.at(-1)?.seconds ?? 0) - STEADY_SECONDS;
  if ((points[0]?.seconds ?? 0) > since) return false;

  const hold = createHold<{ seconds: number; kelvin: number }>(STEADY_SECONDS, (window) => ({
    seconds: medianOf(window, "seconds"),
    kelvin: medianOf(window, "kelvin"),
  }));
  for (const { seconds, [field]: kelvin } of points) {
    if (kelvin !== null) hold.add({ seconds: seconds - since, kelvin });
  }
  const { min, max } = extent(hold.medians().map(({ kelvin }) => kelvin));
  return hold.shortfall() === null && !exceeds(max - min, STEADY_WITHIN_K);
}

/** A system at rest is perfectly steady, and its superheat can be on target by chance. */
function seemsAtRest({ evaporatingCelsius, condensingCelsius, wetBulbCelsius }: ChargeFigures) {
  if (evaporatingCelsius === null) return false;
  if (condensingCelsius !== null) return condensingCelsius - evaporatingCelsius <= RUNNING_LIFT_K;
  return wetBulbCelsius !== null && evaporatingCelsius >= wetBulbCelsius;
}

function hintOf(figures: ChargeFigures, { meteringDevice, toleranceK }: ChargeCriteria) {
  const { superheatK, subcoolingK, targetK, floodingRisk } = figures;
  if (superheatK === null || subcoolingK === null || targetK === null) return null;
  const target = { targetK, toleranceK };
  const isOrifice = meteringDevice === "fixedOrifice";
  const superheat = levelOf(superheatK, isOrifice ? target : USUAL_SUPERHEAT);
  const subcooling = levelOf(subcoolingK, isOrifice ? USUAL_SUBCOOLING : target);
  return CHARGE_HINTS[floodingRisk ? "low" : superheat][subcooling];
}

/** Takes a point a second from a system that is cooling, and judges the last three minutes. */
export function judgeCharge(points: ChargePoint[], criteria: ChargeCriteria): ChargeOutcome {
  const figures = figuresOf(points, criteria);
  const { actualK, targetK, superheatK, outdoorCelsius, wetBulbCelsius } = figures;
  const lacksAir =
    criteria.meteringDevice === "fixedOrifice" &&
    (outdoorCelsius === null || wetBulbCelsius === null);

  if (actualK === null || superheatK === null || lacksAir) {
    return { verdict: "inconclusive", doubt: "inputMissing", figures };
  }
  if (seemsAtRest(figures)) return { verdict: "inconclusive", doubt: "notRunning", figures };
  if (targetK === null) return { verdict: "inconclusive", doubt: "noTarget", figures };
  if (!isSteady(points, JUDGED_FIELD[criteria.meteringDevice])) {
    return { verdict: "inconclusive", doubt: "notSteady", figures };
  }

  const level = levelOf(actualK, { targetK, toleranceK: criteria.toleranceK });
  if (level === "normal" && !figures.floodingRisk) return { verdict: "pass", figures };
  return { verdict: "fail", hint: hintOf(figures, criteria), figures };
}
