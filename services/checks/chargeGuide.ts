import { SECOND_MS } from "@/constants/time";
import {
  type ChargeCriteria,
  type ChargePoint,
  type ChargeReadings,
  judgeCharge,
  STEADY_SECONDS,
} from "@/domain/checks/charge";
import type { Series, SeriesValue } from "@/domain/measurement/series";
import { Problem } from "@/domain/problem";

import type { Guide } from "../recording/guide";

export interface ChargePlan {
  kind: "charge";
  criteria: ChargeCriteria;
}

/** How each input of a charge check is recognised among Live's series. */
export const CHARGE_SOURCES: Record<keyof ChargeReadings, (series: Series) => boolean> = {
  superheatK: ({ calculation }) => calculation === "superheat",
  subcoolingK: ({ calculation }) => calculation === "subcooling",
  evaporatingCelsius: ({ calculation }) => calculation === "evaporating",
  condensingCelsius: ({ calculation }) => calculation === "condensing",
  outdoorCelsius: ({ calculation, quantity, position }) =>
    calculation === null && quantity === "temperature" && position === "outdoorAir",
  wetBulbCelsius: ({ calculation, position }) =>
    calculation === "wetBulb" && position === "returnAir",
};

function pointOf(seconds: number, values: SeriesValue[]): ChargePoint {
  const read = (input: keyof ChargeReadings) =>
    values.find(({ series }) => CHARGE_SOURCES[input](series))?.value ?? null;
  return {
    seconds,
    superheatK: read("superheatK"),
    subcoolingK: read("subcoolingK"),
    evaporatingCelsius: read("evaporatingCelsius"),
    condensingCelsius: read("condensingCelsius"),
    outdoorCelsius: read("outdoorCelsius"),
    wetBulbCelsius: read("wetBulbCelsius"),
  };
}

/** It has no hold and no end of its own: the technician adjusts the charge, and saves a verdict. */
export function createChargeGuide({ kind, criteria }: ChargePlan, now: SeriesValue[]): Guide {
  let points: ChargePoint[] = [];
  let outcome = judgeCharge([pointOf(0, now)], criteria);
  if ("doubt" in outcome && outcome.doubt === "inputMissing") throw new Problem("probesMissing");

  const seriesKeys = ["superheat", "subcooling"];
  return {
    check: () => ({ kind, criteria, outcome, seriesKeys, holdStartedAt: null }),

    takeSlot(at, { values }) {
      const point = pointOf(Math.floor(at / SECOND_MS), values);
      points = [...points.slice(-STEADY_SECONDS), point];
      outcome = judgeCharge(points, criteria);
      return { ownValues: [], isOver: false };
    },
  };
}
