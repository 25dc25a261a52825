export interface SteadyClock {
  /** Milliseconds that never run backwards. Good for durations; for a date, use `Date.now()`. */
  now: () => number;
  /** How far it is ahead of the wall clock. */
  setBackMs: () => number;
}

/** The two clocks are neither read at the same instant nor rounded alike. */
const TOLERATED_LAG_MS = 1000;

/**
 * Follows the wall clock, and carries on from where it was when that is set back.
 * `performance.now()` alone would not do: it stands still while a phone sleeps. It does tell the
 * least time that has passed since the last look, which a clock set back would otherwise swallow.
 */
export function createSteadyClock(): SteadyClock {
  let lastWallMs = Date.now();
  let lastAwakeMs = performance.now();
  let setBackMs = 0;
  return {
    now() {
      const wallMs = Date.now();
      const awakeMs = performance.now();
      const passedMs = Math.max(0, Math.round(awakeMs - lastAwakeMs));
      const lagMs = lastWallMs + passedMs - wallMs;
      if (wallMs < lastWallMs || lagMs > TOLERATED_LAG_MS) setBackMs += lagMs;
      lastWallMs = wallMs;
      lastAwakeMs = awakeMs;
      return wallMs + setBackMs;
    },
    setBackMs: () => setBackMs,
  };
}
