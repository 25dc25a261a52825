import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import type { Span } from "@/domain/graph/graphData";
import type { ChannelQuantity } from "@/domain/measurement/quantity";
import type { AlarmCrossing } from "@/domain/measurement/threshold";

export const HISTORY_MS = 10 * MINUTE_MS;
/** About one pixel of a phone's graph. */
const SPAN_MS = 2 * SECOND_MS;

/** The last ten minutes of one series. Its size depends on neither frame rate nor running time. */
export interface History {
  spans: Span[];
  crossings: AlarmCrossing[];
  inGap: boolean;
}

export function emptyHistory(): History {
  return { spans: [], crossings: [], inGap: true };
}

export function addValue(history: History, at: number, value: number): void {
  const last = history.spans.at(-1);
  if (last && at - last.from < SPAN_MS) {
    last.to = at;
    last.min = Math.min(last.min, value);
    last.max = Math.max(last.max, value);
  } else {
    history.spans.push({ from: at, to: at, min: value, max: value, afterGap: history.inGap });
    const firstKept = history.spans.findIndex((span) => at - span.to <= HISTORY_MS);
    history.spans.splice(0, firstKept);
  }
  history.inGap = false;
}

export function addCrossing(history: History, crossing: AlarmCrossing): void {
  const recent = history.crossings.filter(({ at }) => crossing.at - at <= HISTORY_MS);
  history.crossings = [...recent, crossing];
}

export type Trend = "rising" | "falling" | "steady";

const TREND_SPANS = 4;

/** A smaller change than this is noise. */
const TREND_STEPS: Record<ChannelQuantity, (value: number) => number> = {
  pressure: () => 0.05,
  temperature: () => 0.2,
  humidity: () => 0.5,
  vacuum: (microns) => Math.max(3, microns / 100),
};

/** Compares the value with where the series stood about six seconds ago. */
export function trendOf({ spans }: History, quantity: ChannelQuantity, value: number): Trend {
  const recent = spans.slice(-TREND_SPANS);
  const before = recent.findLast((span) => span.afterGap) ?? recent[0];
  if (!before) return "steady";
  const change = value - (before.min + before.max) / 2;
  if (Math.abs(change) < TREND_STEPS[quantity](value)) return "steady";
  return change > 0 ? "rising" : "falling";
}
