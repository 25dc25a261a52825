import { clamp } from "@/utils/statistics";

import type { Span, TimeRange } from "./graphData";

/** The readings nearest to a touched moment. Null in a gap, unless one is within `reachMs`. */
export function spanNear(spans: Span[], at: number, reachMs: number): Span | null {
  const before = spans.findLast((span) => span.from <= at);
  const after = spans.find((span) => span.from > at);
  const sinceBeforeMs = before ? at - before.to : Infinity;
  const untilAfterMs = after ? after.from - at : Infinity;
  const isOnLine = before !== undefined && after !== undefined && !after.afterGap;
  if (!isOnLine && Math.min(sinceBeforeMs, untilAfterMs) > reachMs) return null;
  return (sinceBeforeMs <= untilAfterMs ? before : after) ?? null;
}

/** A range of that length around `centre`, moved as far as it takes to stay inside `whole`. */
export function rangeAround(centre: number, lengthMs: number, whole: TimeRange): TimeRange {
  const length = Math.round(Math.min(lengthMs, whole.to - whole.from));
  const from = Math.round(clamp(centre - length / 2, whole.from, whole.to - length));
  return { from, to: from + length };
}
