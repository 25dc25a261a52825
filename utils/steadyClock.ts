export interface SteadyClock {
  /** Milliseconds that never run backwards. Good for durations; for a date, use `Date.now()`. */
  now: () => number;
  /** How far it is ahead of the wall clock. */
  setBackMs: () => number;
}

/**
 * Follows the wall clock, and carries on from where it was when that is set back.
 * `performance.now()` would not do: it stands still while a phone sleeps.
 */
export function createSteadyClock(): SteadyClock {
  let lastWallMs = Date.now();
  let setBackMs = 0;
  return {
    now() {
      const wallMs = Date.now();
      if (wallMs < lastWallMs) setBackMs += lastWallMs - wallMs;
      lastWallMs = wallMs;
      return wallMs + setBackMs;
    },
    setBackMs: () => setBackMs,
  };
}
