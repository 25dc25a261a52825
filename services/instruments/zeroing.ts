import type { Channel } from "@/domain/instruments/instrument";
import { Problem } from "@/domain/problem";
import { commands } from "@/protocol/commands";

import type { Connections } from "./connections";
import type { Live } from "../live/live";

/** Further from zero than this, the port is under pressure or vacuum, not merely drifting. */
const MOST_ZERO_OFFSET_BAR = 0.5;

export function createZeroing(connections: Connections, live: Live) {
  return {
    async zero(channel: Channel): Promise<void> {
      const gaugeBar = live.currentValue(channel.id);
      if (gaugeBar === null) throw new Problem("noReadingToZero");
      if (Math.abs(gaugeBar) > MOST_ZERO_OFFSET_BAR) throw new Problem("tooFarFromZero");
      await connections.linkTo(channel.instrumentId).send(commands.zero(channel.index));
    },
  };
}
