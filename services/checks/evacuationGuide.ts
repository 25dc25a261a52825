import {
  createEvacuationHold,
  decayMicronsPerMinute,
  type EvacuationCriteria,
  judgeEvacuationHold,
  likelyCauseOfRise,
} from "@/domain/checks/evacuation";
import { freshValueOf } from "@/domain/live/reading";
import { Problem } from "@/domain/problem";
import type { Vibrator } from "@/ports/device";

import { type HoldGuide, createHoldTimer } from "./holdGuide";
import type { Live } from "../live/live";

export interface EvacuationPlan {
  kind: "evacuation";
  criteria: EvacuationCriteria;
  vacuumChannelId: string;
}

export function createEvacuationGuide(
  { kind, criteria, vacuumChannelId }: EvacuationPlan,
  live: Live,
  vibrator: Vibrator,
): HoldGuide {
  const hold = createEvacuationHold(criteria.holdSeconds);
  const timer = createHoldTimer(criteria.holdSeconds);
  const seriesKeys = [vacuumChannelId];
  let outcome = judgeEvacuationHold(hold, criteria);
  let hasReachedLimit = false;

  const isDeepEnough = (microns: number | null) =>
    microns !== null && microns <= criteria.limitMicrons;

  return {
    check: () => ({ kind, criteria, outcome, seriesKeys, holdStartedAt: timer.startedAt() }),
    progress: () => ({
      secondsLeft: timer.secondsLeft(),
      riseLooksLike: likelyCauseOfRise(hold),
      decayMicronsPerMinute: decayMicronsPerMinute(hold),
    }),

    beginHold() {
      // A wet system can be back over the limit between the valve and the tap. That is a result.
      hasReachedLimit ||= isDeepEnough(live.currentValue(vacuumChannelId));
      if (!hasReachedLimit) throw new Problem("vacuumNotReached");
      timer.request();
    },

    takeSlot(at, { readings }) {
      const reading = readings[vacuumChannelId];
      const microns = reading?.state === "overRange" ? Infinity : freshValueOf(reading);
      if (!hasReachedLimit && isDeepEnough(microns)) {
        hasReachedLimit = true;
        vibrator.vibrate();
      }

      const seconds = timer.advanceTo(at);
      if (seconds !== null && microns !== null) {
        hold.add({ seconds, microns });
        outcome = judgeEvacuationHold(hold, criteria);
      }
      return { ownValues: [], isOver: timer.isOver() };
    },
  };
}
