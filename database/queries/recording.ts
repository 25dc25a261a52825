import { eq, sql } from "drizzle-orm";

import { SECOND_MS } from "@/constants/time";
import type { Check } from "@/domain/checks/check";
import type { Series } from "@/domain/measurement/series";
import type { AlarmCrossing } from "@/domain/measurement/threshold";
import { Problem } from "@/domain/problem";
import type { Campaign } from "@/domain/records/campaign";

import type { Handle } from "../database";
import { campaigns, crossings, samples, series, summaries } from "../schema/campaigns";

const SLOTS_PER_BLOCK = 60;

export function blockMsOf({ intervalSeconds }: Campaign): number {
  return SLOTS_PER_BLOCK * intervalSeconds * SECOND_MS;
}

export function blockStartOf(campaign: Campaign, at: number): number {
  return at - ((at - campaign.startedAt) % blockMsOf(campaign));
}

export async function insertCampaign(
  handle: Handle,
  campaign: typeof campaigns.$inferInsert,
): Promise<Campaign> {
  const [inserted] = await handle.insert(campaigns).values(campaign).returning();
  if (!inserted) throw new Problem("recordMissing");
  return inserted;
}

export async function saveSeries(handle: Handle, campaign: Campaign, number: number, line: Series) {
  await handle
    .insert(series)
    .values({ ...line, campaignKey: campaign.key, number })
    .onConflictDoUpdate({
      target: [series.campaignKey, series.number],
      set: { limits: line.limits },
    });
}

/** Writes one time's values, and brings the summaries and the campaign's count up to date. */
export async function insertSlot(
  handle: Handle,
  campaign: Campaign,
  at: number,
  values: [seriesNumber: number, value: number][],
): Promise<void> {
  const rows = values.map(([number, value]) => sql`(${campaign.key}, ${at}, ${number}, ${value})`);
  await handle.run(sql`
    INSERT INTO ${samples} (campaign_key, at, series, value) VALUES ${sql.join(rows, sql`, `)}`);
  await handle.run(sql`
    INSERT INTO ${summaries}
      (campaign_key, block_start, series, first_at, last_at, min, max, sum, count)
    SELECT campaign_key, ${blockStartOf(campaign, at)}, series, at, at, value, value, value, 1
    FROM ${samples} WHERE campaign_key = ${campaign.key} AND at = ${at}
    ON CONFLICT DO UPDATE SET
      last_at = excluded.last_at,
      min = min(min, excluded.min),
      max = max(max, excluded.max),
      sum = sum + excluded.sum,
      count = count + 1`);
  await handle
    .update(campaigns)
    .set({ sampleCount: sql`${campaigns.sampleCount} + 1`, lastSampleAt: at })
    .where(eq(campaigns.key, campaign.key));
}

export async function insertCrossing(
  handle: Handle,
  campaign: Campaign,
  seriesNumber: number,
  crossing: AlarmCrossing,
): Promise<void> {
  await handle
    .insert(crossings)
    .values({ ...crossing, campaignKey: campaign.key, series: seriesNumber })
    .onConflictDoNothing();
}

export async function saveCheck(handle: Handle, campaign: Campaign, check: Check): Promise<void> {
  await handle.update(campaigns).set({ check }).where(eq(campaigns.key, campaign.key));
}

export async function completeCampaign(handle: Handle, campaign: Campaign, endedAt: number) {
  await handle
    .update(campaigns)
    .set({ status: "completed", endedAt })
    .where(eq(campaigns.key, campaign.key));
}

/** Ends whatever is still marked recording at its last sample, and returns the ids. */
export async function interruptOpenCampaigns(handle: Handle): Promise<string[]> {
  const rows = await handle
    .update(campaigns)
    .set({
      status: "interrupted",
      endedAt: sql`coalesce(${campaigns.lastSampleAt}, ${campaigns.startedAt})`,
    })
    .where(eq(campaigns.status, "recording"))
    .returning({ id: campaigns.id });
  return rows.map(({ id }) => id);
}
