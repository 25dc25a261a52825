import { count, eq, sql } from "drizzle-orm";

import { inDisplayOrder } from "@/domain/measurement/series";
import type { Campaign, RecordedSeries } from "@/domain/records/campaign";

import type { Handle } from "../database";
import { crossings, series, summaries } from "../schema/campaigns";

export async function listSeries(handle: Handle, campaign: Campaign): Promise<RecordedSeries[]> {
  const totals = await handle
    .select({
      number: summaries.series,
      min: sql<number>`min(${summaries.min})`,
      average: sql<number>`sum(${summaries.sum}) / sum(${summaries.count})`,
      max: sql<number>`max(${summaries.max})`,
      count: sql<number>`sum(${summaries.count})`,
    })
    .from(summaries)
    .where(eq(summaries.campaignKey, campaign.key))
    .groupBy(summaries.series);
  const statistics = new Map(totals.map(({ number, ...figures }) => [number, figures]));

  const rows = await handle
    .select()
    .from(series)
    .where(eq(series.campaignKey, campaign.key))
    .orderBy(series.number);
  return inDisplayOrder(rows).map((row) => ({
    ...row,
    statistics: statistics.get(row.number) ?? null,
  }));
}

export async function countCrossings(handle: Handle, campaign: Campaign): Promise<number> {
  const [row] = await handle
    .select({ total: count() })
    .from(crossings)
    .where(eq(crossings.campaignKey, campaign.key));
  return row?.total ?? 0;
}

/** Oldest first. */
export async function listCrossings(handle: Handle, campaign: Campaign, limit: number) {
  return handle
    .select()
    .from(crossings)
    .where(eq(crossings.campaignKey, campaign.key))
    .orderBy(crossings.at, crossings.series)
    .limit(limit);
}
