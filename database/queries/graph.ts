import { sql } from "drizzle-orm";

import { SECOND_MS } from "@/constants/time";
import type { GraphLine, TimeRange } from "@/domain/graph/graphData";
import type { Campaign } from "@/domain/records/campaign";

import type { Handle } from "../database";
import { blockMsOf, blockStartOf } from "./recording";

/** A campaign's thinned lines, by series number. */
export type Traces = Record<number, Pick<GraphLine, "spans" | "alarms">>;

/** On a phone, each is then narrower than the line that draws it. */
const MOST_SPANS = 200;
/** A range of fewer blocks would look coarse, and is short enough to read sample by sample. */
const LEAST_BLOCKS = 100;

function spanQuery(campaign: Campaign, { from, to }: TimeRange) {
  const blockMs = blockMsOf(campaign);
  const isLong = to - from >= LEAST_BLOCKS * blockMs;
  const stepMs = isLong ? blockMs : campaign.intervalSeconds * SECOND_MS;
  const spanMs = stepMs * Math.max(1, Math.ceil((to - from) / MOST_SPANS / stepMs));

  const source = isLong
    ? sql`SELECT series, first_at, last_at, min, max FROM summaries
          WHERE campaign_key = ${campaign.key}
            AND block_start BETWEEN ${blockStartOf(campaign, from)} AND ${to}`
    : sql`SELECT series, at AS first_at, at AS last_at, value AS min, value AS max FROM samples
          WHERE campaign_key = ${campaign.key} AND at BETWEEN ${from} AND ${to}`;

  return sql`
    SELECT series, min(first_at), max(last_at), min(min), max(max) FROM (${source})
    GROUP BY series, CAST((first_at - ${campaign.startedAt}) / ${spanMs} AS INTEGER)
    ORDER BY 2`;
}

/** The first crossing of each series in each column of the graph. */
function alarmQuery(campaign: Campaign, { from, to }: TimeRange) {
  const columnMs = Math.max(1, Math.ceil((to - from) / MOST_SPANS));
  return sql`
    SELECT series, min(at), value FROM crossings
    WHERE campaign_key = ${campaign.key} AND at BETWEEN ${from} AND ${to}
    GROUP BY series, CAST(at / ${columnMs} AS INTEGER)`;
}

/** Thinned in SQL, so the result has the same size for a minute and for a month. */
export async function readTraces(handle: Handle, campaign: Campaign, range: TimeRange) {
  const traces: Traces = {};
  const traceOf = (series: number) => (traces[series] ??= { spans: [], alarms: [] });
  const intervalMs = campaign.intervalSeconds * SECOND_MS;

  type SpanRow = [series: number, from: number, to: number, min: number, max: number];
  for (const row of await handle.values<SpanRow>(spanQuery(campaign, range))) {
    const [series, from, to, min, max] = row;
    const { spans } = traceOf(series);
    const afterGap = from - (spans.at(-1)?.to ?? -Infinity) > intervalMs;
    spans.push({ from, to, min, max, afterGap });
  }

  type AlarmRow = [series: number, at: number, value: number | null];
  for (const [series, at, value] of await handle.values<AlarmRow>(alarmQuery(campaign, range))) {
    traceOf(series).alarms.push({ at, value });
  }
  return traces;
}
