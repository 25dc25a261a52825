import { MINUTE_MS } from "@/constants/time";
import type { GraphData, Span } from "@/domain/graph/graphData";
import { HISTORY_MS } from "@/domain/live/history";
import { clamp, extent } from "@/utils/statistics";

import type { Live } from "./live";
import type { Format } from "../wording/format";
import { graphLineOf } from "../wording/labels";

interface LiveView {
  keys: string[];
  /** On the steady clock, which is ahead of the phone's by `setBackMs`. */
  now: number;
  setBackMs: number;
}

/** The last ten minutes, or as few as there are, so that a new line is not lost in a corner. */
export function liveGraph(
  format: Format,
  live: Live,
  { keys, now, setBackMs }: LiveView,
): GraphData {
  const { series } = live.store.getState();
  const onPhoneClock = (span: Span) => ({
    ...span,
    from: span.from - setBackMs,
    to: span.to - setBackMs,
  });

  const lines = series
    .filter(({ key }) => keys.includes(key))
    .map((one) => {
      const { spans, crossings } = live.historyOf(one.key);
      return {
        ...graphLineOf(format, one, series),
        spans: setBackMs === 0 ? spans : spans.map(onPhoneClock),
        alarms: crossings.map(({ at, value }) => ({ at: at - setBackMs, value })),
      };
    });

  const to = now - setBackMs;
  const oldest = extent(lines.map(({ spans }) => spans[0]?.from ?? to)).min;
  return { range: { from: clamp(oldest, to - HISTORY_MS, to - MINUTE_MS), to }, lines, events: [] };
}
