import { SECOND_MS } from "@/constants/time";
import type { RiseCause } from "@/domain/checks/evacuation";

import type { Guide } from "../recording/guide";

/** What the running check's screen shows beside the check itself. */
export interface HoldProgress {
  /** Null until the hold has begun. */
  secondsLeft: number | null;
  /** What a rising vacuum looks like so far, whether or not it has failed. */
  riseLooksLike?: RiseCause | null;
  decayMicronsPerMinute?: number | null;
}

export interface HoldGuide extends Guide {
  progress: () => HoldProgress;
  /** Throws a `Problem` if the system is not ready for it. */
  beginHold: () => void;
}

/** A hold starts with the first slot after the user asks for it. */
export function createHoldTimer(holdSeconds: number) {
  let isRequested = false;
  let startedAt: number | null = null;
  let seconds = 0;

  return {
    request(): void {
      isRequested = true;
    },
    /** The seconds held at this slot, or null before the hold. */
    advanceTo(at: number): number | null {
      if (!isRequested) return null;
      startedAt ??= at;
      seconds = (at - startedAt) / SECOND_MS;
      return seconds;
    },
    startedAt: () => startedAt,
    secondsLeft: () => (isRequested ? Math.max(0, holdSeconds - seconds) : null),
    isOver: () => seconds >= holdSeconds,
  };
}
