import { and, between, desc, eq, isNotNull } from "drizzle-orm";

import type { TimeRange } from "@/domain/graph/graphData";
import type { Campaign, CampaignWithJob, CheckCampaign, Job } from "@/domain/records/campaign";

import type { Handle } from "../database";
import { campaigns } from "../schema/campaigns";
import { customers, equipment, operators } from "../schema/directory";
import { containsWords, PAGE_SIZE, type PageFilter, searchTextOf } from "../search";

function selectWithJob(handle: Handle) {
  return handle
    .select({ campaign: campaigns, customer: customers, equipment, operator: operators })
    .from(campaigns)
    .leftJoin(customers, eq(customers.id, campaigns.customerId))
    .leftJoin(equipment, eq(equipment.id, campaigns.equipmentId))
    .leftJoin(operators, eq(operators.id, campaigns.operatorId));
}

/** Newest first. */
export async function listCampaigns(
  handle: Handle,
  { query = "", equipmentId, page = 0 }: PageFilter,
): Promise<CampaignWithJob[]> {
  const searched = [campaigns, customers, equipment, operators].map((table) => table.searchText);
  const ofEquipment = equipmentId ? eq(campaigns.equipmentId, equipmentId) : undefined;
  const rows = await selectWithJob(handle)
    .where(and(ofEquipment, containsWords(query, ...searched)))
    .orderBy(desc(campaigns.startedAt), desc(campaigns.key))
    .limit(PAGE_SIZE)
    .offset(page * PAGE_SIZE);
  return rows.map(({ campaign, ...job }) => ({ ...campaign, ...job }));
}

export async function findCampaign(handle: Handle, id: string): Promise<CampaignWithJob | null> {
  const rows = await selectWithJob(handle).where(eq(campaigns.id, id));
  return rows.map(({ campaign, ...job }) => ({ ...campaign, ...job }))[0] ?? null;
}

/** Newest first. */
export async function listChecksOfEquipment(
  handle: Handle,
  equipmentId: string,
  { from, to }: TimeRange,
): Promise<CheckCampaign[]> {
  const rows = await handle
    .select()
    .from(campaigns)
    .where(
      and(
        eq(campaigns.equipmentId, equipmentId),
        isNotNull(campaigns.endedAt),
        between(campaigns.startedAt, from, to),
      ),
    )
    .orderBy(desc(campaigns.startedAt));
  return rows.flatMap(({ check, ...campaign }) => (check ? [{ ...campaign, check }] : []));
}

export async function setCampaignJob(handle: Handle, id: string, job: Job): Promise<void> {
  const { customerId, equipmentId, operatorId } = job;
  await handle
    .update(campaigns)
    .set({ customerId, equipmentId, operatorId })
    .where(eq(campaigns.id, id));
}

export async function setCampaignTexts(
  handle: Handle,
  id: string,
  { notes, remarks }: Pick<Campaign, "notes" | "remarks">,
): Promise<void> {
  await handle
    .update(campaigns)
    .set({ notes, remarks, searchText: searchTextOf(notes, remarks) })
    .where(eq(campaigns.id, id));
}

export async function deleteCampaign(handle: Handle, id: string): Promise<void> {
  await handle.delete(campaigns).where(eq(campaigns.id, id));
}
