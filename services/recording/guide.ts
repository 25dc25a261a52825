import type { Check } from "@/domain/checks/check";
import type { SeriesValue } from "@/domain/measurement/series";

import type { Snapshot } from "../live/board";

/** What turns a recording into a guided check. */
export interface Guide {
  /** The check as it would stand if the recording ended now. */
  check: () => Check;
  /** Sees each slot, and may add values of its own to it or end the recording. */
  takeSlot: (at: number, snapshot: Snapshot) => { ownValues: SeriesValue[]; isOver: boolean };
}
