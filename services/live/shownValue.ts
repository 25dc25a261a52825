import { numberOf } from "@/domain/live/calculations";

import type { Display } from "./board";

/** The number that Live shows for a channel or a calculated value, if it shows one. */
export function shownValue({ tiles, outcomes }: Display, seriesKey: string): number | null {
  return tiles[seriesKey]?.value ?? numberOf(outcomes[seriesKey]);
}
