import { TIMEOUTS_MS } from "@/constants/timeouts";
import { Problem, problemCodeOf } from "@/domain/problem";
import { commands } from "@/protocol/commands";

import type { Connections } from "./connections";
import type { SettingsService } from "../settings/settingsService";

export const LOCK_CODE_DIGITS = 4;
export const LOCK_TRIES = 3;

export async function refuseIfLocked(connections: Connections, instrumentId: string) {
  const vitals = await connections.refreshVitals(instrumentId);
  if (vitals.locked) throw new Problem("instrumentLocked");
  return vitals;
}

/** The instrument checks the code. It passes through here, and is kept nowhere. */
export function createLock(connections: Connections, settings: SettingsService) {
  /** A block that ends further off than it can last was stretched by setting the clock back. */
  function blockLeftMs(): number {
    const leftMs = (settings.store.getState().lockBlockedUntil ?? 0) - Date.now();
    return leftMs > 0 && leftMs <= TIMEOUTS_MS.lockBlock ? leftMs : 0;
  }

  function countFailure(): Promise<void> {
    const lockFailCount = settings.store.getState().lockFailCount + 1;
    if (lockFailCount < LOCK_TRIES) return settings.update({ lockFailCount });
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
