import { pass, shiftClock } from "../../support/time";

/** The true time, which neither the phone's clock nor its timers can be trusted to tell. */
export function createWorldTime() {
  let elapsedMs = 0;
  let withoutTimersMs = 0;
  let setForwardMs = 0;
  let unseenJumpMs = 0;

  return {
    elapsed: () => elapsedMs,
    /** As a recording should count it. No app can tell a clock set forward from a sleep. */
    recorded: () => elapsedMs + setForwardMs,

    /** Jest's `performance.now()` stands still with its timers, but an awake phone's does not. */
    keepUptimeRunning() {
      const withTimersMs = performance.now;
      performance.now = () => withTimersMs() + withoutTimersMs;
    },

    async pass(milliseconds) {
      await pass(milliseconds);
      elapsedMs += milliseconds;
      unseenJumpMs = 0;
    },

    passWithoutTimers(milliseconds) {
      shiftClock(milliseconds);
      elapsedMs += milliseconds;
      withoutTimersMs += milliseconds;
    },

    /** Opposite jumps cancel out unless the app has run in between. */
    canJump: (direction) => direction * unseenJumpMs >= 0,

    jump(milliseconds) {
      shiftClock(milliseconds);
      setForwardMs += Math.max(0, milliseconds);
      unseenJumpMs = milliseconds;
    },
  };
}

/** Lets every promise that can settle do so, and runs no timer. */
export async function settle() {
  await Promise.resolve();
  await new Promise((resolve) => process.nextTick(resolve));
}
