import { SECOND_MS } from "@/constants/time";
import { DECAY_WINDOW_MS } from "@/domain/live/vacuumDecay";
import { exceeds, extent, slope } from "@/utils/statistics";

import { createHold, type Hold, medianOf, type Shortfall } from "./hold";

export interface EvacuationPoint {
  seconds: number;
  /** Infinity for "Over range". */
  microns: number;
}

export interface EvacuationCriteria {
  holdSeconds: number;
  limitMicrons: number;
}

/** A null level was over the gauge's range. */
export interface EvacuationFigures {
  heldSeconds: number;
  startMicrons: number | null;
  endMicrons: number | null;
  peakMicrons: number | null;
}

export type RiseCause = "leak" | "moisture";

export type EvacuationOutcome =
  | { verdict: "pass"; figures: EvacuationFigures }
  | { verdict: "fail"; likelyCause: RiseCause | null; figures: EvacuationFigures }
  | { verdict: "inconclusive"; doubt: Shortfall; figures: EvacuationFigures | null };

const LEAST_WINDOWS_FOR_CAUSE = 6;
/** A rise has levelled off once its late slope is under this share of its early one. */
const LEVELLED_OFF_SHARE = 0.5;
/** It has not, though, while it keeps these shares of its middle and of its early slope. */
const STRAIGHT_SHARE = 0.9;
const NOTICEABLE_SHARE = 0.2;
/** A smaller rise is within a gauge's noise, and has no shape to read. */
const LEAST_RISE_MICRONS = 20;

function levelsInRange(hold: Hold<EvacuationPoint>): { x: number; y: number }[] {
  const levels = hold.medians().map(({ seconds, microns }) => ({ x: seconds, y: microns }));
  return levels.filter(({ y }) => Number.isFinite(y));
}

/** Like Live's vacuum decay, but of the hold alone: the pull-down before it would hide any rise. */
export function decayMicronsPerMinute(hold: Hold<EvacuationPoint>): number | null {
  const recent = levelsInRange(hold).filter(
    ({ x }) => hold.heldSeconds() - x <= DECAY_WINDOW_MS / SECOND_MS,
  );
  return recent.length > 1 ? slope(recent) * 60 : null;
}

/** Water boils off only up to its vapour pressure, so its rise levels off. A leak keeps climbing. */
export function likelyCauseOfRise(hold: Hold<EvacuationPoint>): RiseCause | null {
  const levels = levelsInRange(hold);
  const riseMicrons = (levels.at(-1)?.y ?? 0) - (levels[0]?.y ?? 0);
  if (levels.length < LEAST_WINDOWS_FOR_CAUSE || riseMicrons < LEAST_RISE_MICRONS) return null;

  const third = Math.floor(levels.length / 3);
  const earlySlope = slope(levels.slice(0, third));
  const lateSlope = slope(levels.slice(-third));
  const middleSlope = slope(levels.slice(third, -third));
  const hasSlowed = lateSlope < earlySlope * LEVELLED_OFF_SHARE;
  // Any system rebounds as its pump is shut off. Behind that, a small leak is a straight line.
  const climbsOn =
    lateSlope >= Math.max(middleSlope * STRAIGHT_SHARE, earlySlope * NOTICEABLE_SHARE);
  const endsOffScale = hold.medians().at(-1)?.microns === Infinity;
  return hasSlowed && !climbsOn && !endsOffScale ? "moisture" : "leak";
}

function inRange(microns: number): number | null {
  return Number.isFinite(microns) ? microns : null;
}

export function createEvacuationHold(holdSeconds: number): Hold<EvacuationPoint> {
  return createHold(holdSeconds, (window) => ({
    seconds: medianOf(window, "seconds"),
    microns: medianOf(window, "microns"),
  }));
}

/** The outcome if the hold ended now. */
export function judgeEvacuationHold(
  hold: Hold<EvacuationPoint>,
  { limitMicrons }: EvacuationCriteria,
): EvacuationOutcome {
  const levels = hold.medians().map(({ microns }) => microns);
  const doubt = hold.shortfall();
  const [start, end] = [levels[0], levels.at(-1)];
  if (start === undefined || end === undefined) {
    return { verdict: "inconclusive", doubt: doubt ?? "readingsMissing", figures: null };
  }

  const peak = extent(levels).max;
  const figures = {
    heldSeconds: hold.heldSeconds(),
    startMicrons: inRange(start),
    endMicrons: inRange(end),
    peakMicrons: inRange(peak),
  };
  if (exceeds(peak, limitMicrons)) {
    return { verdict: "fail", likelyCause: likelyCauseOfRise(hold), figures };
  }
  return doubt ? { verdict: "inconclusive", doubt, figures } : { verdict: "pass", figures };
}

/** Takes a point a second, from the moment the pump was isolated. */
export function judgeEvacuation(
  points: EvacuationPoint[],
  criteria: EvacuationCriteria,
): EvacuationOutcome {
  const hold = createEvacuationHold(criteria.holdSeconds);
  points.filter(({ microns }) => !Number.isNaN(microns)).forEach(hold.add);
  return judgeEvacuationHold(hold, criteria);
}
