import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { Position } from "@/domain/measurement/position";
import type { ChannelQuantity } from "@/domain/measurement/quantity";

import { useVisibleStore } from "./useVisibleStore";

/** Which channel a check reads. Unless one is the only one or sits where it should, the user says. */
export function useProbeChoice(quantity: ChannelQuantity, bestPositions: Position[] = []) {
  const channels = useVisibleStore(useServices().live.store, (state) => state.channels);
  const [chosenId, choose] = useState<string | null>(null);

  const candidates = channels.filter((channel) => channel.quantity === quantity);
  const [wellPlaced] = bestPositions.flatMap((best) =>
    candidates.filter(({ position }) => position === best),
  );
  const only = candidates.length === 1 ? candidates[0] : undefined;
  const chosen = candidates.find(({ id }) => id === chosenId) ?? wellPlaced ?? only;
  return { candidates, chosen, choose };
}

export type ProbeChoice = ReturnType<typeof useProbeChoice>;
