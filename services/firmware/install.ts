import { TIMEOUTS_MS } from "@/constants/timeouts";
import { Problem } from "@/domain/problem";
import { commands } from "@/protocol/commands";
import { withDeadline } from "@/utils/deadline";
import type { Unsubscribe } from "@/utils/listeners";

import { isSilence } from "./transfer";
import type { Connections } from "../instruments/connections";

/** Has the instrument check what it was sent and switch to it. Resolves once it is linked again. */
export async function installAndReconnect(connections: Connections, id: string): Promise<void> {
  let stopWatching: Unsubscribe | undefined;
  const cameBack = new Promise<boolean>((resolve) => {
    stopWatching = connections.store.subscribe((state, before) => {
      const status = state.connections[id]?.status;
      const wasAway = before.connections[id]?.status === "reconnecting";
      if (wasAway && status !== "reconnecting") resolve(status === "connected");
    });
  });

  connections.expectReboot(id, true);
  try {
    await connections
      .linkTo(id)
      .send(commands.installFirmware())
      .catch((error: unknown) => {
        // It may have restarted before its reply got out. Its version will tell.
        if (!isSilence(error)) throw error;
      });
    const late = () => new Problem("rebootTimedOut");
    if (!(await withDeadline(cameBack, TIMEOUTS_MS.reboot, late))) throw late();
  } finally {
    connections.expectReboot(id, false);
    stopWatching?.();
  }
}
