import { TIMEOUTS_MS } from "@/constants/timeouts";
import { Problem, problemCodeOf } from "@/domain/problem";
import { commands } from "@/protocol/commands";

import type { Connections } from "./connections";
import type { Core } from "../core";

export const LOCK_CODE_DIGITS = 4;
export const LOCK_TRIES = 3;

export async function refuseIfLocked(connections: Connections, instrumentId: string) {
  const vitals = await connections.refreshVitals(instrumentId);
  if (vitals.locked) throw new Problem("instrumentLocked");
  return vitals;
}

/** The instrument checks the code. It passes through here, and is kept nowhere. */
export function createLock({ settings, clock }: Core, connections: Connections) {
  // On the steady clock, and never longer than a block lasts, in case the phone's is set back.
  const storedLeftMs = (settings.store.getState().lockBlockedUntil ?? 0) - Date.now();
  let blockEnd = clock.now() + Math.min(storedLeftMs, TIMEOUTS_MS.lockBlock);
  const blockLeftMs = () => Math.max(0, blockEnd - clock.now());

  function countFailure(): Promise<void> {
    const lockFailCount = settings.store.getState().lockFailCount + 1;
    if (lockFailCount < LOCK_TRIES) return settings.update({ lockFailCount });
    blockEnd = clock.now() + TIMEOUTS_MS.lockBlock;
    const lockBlockedUntil = Date.now() + TIMEOUTS_MS.lockBlock;
    return settings.update({ lockFailCount: 0, lockBlockedUntil });
  }

  return {
    blockLeftMs,

    async submit(instrumentId: string, action: "lock" | "unlock", code: string): Promise<void> {
      if (blockLeftMs() > 0) throw new Problem("lockBlocked");
      if (code.length !== LOCK_CODE_DIGITS || /\D/.test(code)) throw new Problem("malformedCode");

      try {
        await connections.linkTo(instrumentId).send(commands[action](code));
      } catch (error) {
        if (problemCodeOf(error) === "wrongCode") await countFailure();
        throw error;
      }
      await connections.refreshVitals(instrumentId);
      await settings.update({ lockFailCount: 0, lockBlockedUntil: null });
    },
  };
}
