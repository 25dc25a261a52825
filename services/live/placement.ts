import { changesToPlace, channelAt } from "@/domain/instruments/positions";
import type { Position } from "@/domain/measurement/position";
import { extent } from "@/utils/statistics";

import type { Live } from "./live";
import type { Registry } from "../instruments/registry";

export function createPlacement(live: Live, registry: Registry) {
  async function place(channelId: string, position: Position | null): Promise<void> {
    const { channels } = live.store.getState();
    const channel = channels.find(({ id }) => id === channelId);
    if (!channel) return;

    // This choice has to outrank every earlier one, even if the clock has been set back since.
    const latestChoice = extent(channels.map((other) => other.positionChosenAt ?? 0)).max;
    const positionChosenAt = Math.max(Date.now(), latestChoice + 1);
    await registry.changeChannels(
      changesToPlace(channels, channel, { position, positionChosenAt }),
    );
  }

  async function swapClamps(): Promise<void> {
    const suction = channelAt(live.store.getState().channels, "temperature", "suctionLine");
    if (suction) await place(suction.id, "liquidLine");
  }

  return { place, swapClamps };
}
