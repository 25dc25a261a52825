import type { Handle } from "@/database/database";
import {
  deleteCampaign,
  findCampaign,
  listCampaigns,
  setCampaignJob,
  setCampaignTexts,
} from "@/database/queries/campaigns";
import { readTraces } from "@/database/queries/graph";
import { countCrossings, listSeries } from "@/database/queries/series";
import type { PageFilter } from "@/database/search";
import type { TimeRange } from "@/domain/graph/graphData";
import { Problem } from "@/domain/problem";
import type { Campaign, Job, OpenCampaign } from "@/domain/records/campaign";

import type { Core } from "../core";
import type { Recorder } from "../recording/recorder";

export async function openCampaign(handle: Handle, id: string): Promise<OpenCampaign> {
  const campaign = await findCampaign(handle, id);
  if (!campaign) throw new Problem("recordMissing");
  return {
    ...campaign,
    series: await listSeries(handle, campaign),
    alarmCount: await countCrossings(handle, campaign),
  };
}

export function createCampaigns({ database }: Core, recorder: Recorder) {
  return {
    list: (filter: PageFilter) => database.read((handle) => listCampaigns(handle, filter)),

    /** With its statistics, but none of its samples. */
    open: (id: string) => database.read((handle) => openCampaign(handle, id)),

    traces: (campaign: Campaign, range: TimeRange) =>
      database.read((handle) => readTraces(handle, campaign, range)),

    setJob: (id: string, job: Job) => database.write((handle) => setCampaignJob(handle, id, job)),

    edit: (id: string, job: Job, texts: Pick<Campaign, "notes" | "remarks">) =>
      database.write(async (handle) => {
        await setCampaignJob(handle, id, job);
        await setCampaignTexts(handle, id, texts);
      }),

    async remove(id: string): Promise<void> {
      const { recording, ending } = recorder.store.getState();
      if (recording?.campaign.id === id) throw new Problem("campaignRunning");
      await database.write((handle) => deleteCampaign(handle, id));
      if (ending?.campaignId === id) recorder.dismissEnding();
    },
  };
}
