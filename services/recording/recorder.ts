import { createStore } from "zustand/vanilla";

import {
  completeCampaign,
  insertCampaign,
  interruptOpenCampaigns,
} from "@/database/queries/recording";
import type { Conditions } from "@/domain/live/calculations";
import { Problem } from "@/domain/problem";
import type { Campaign, Job } from "@/domain/records/campaign";

import type { Core } from "../core";
import { type CampaignWriter, createCampaignWriter, type WriteProgress } from "./campaignWriter";
import type { Guide } from "./guide";
import { type EndReason, startSampler } from "./sampler";
import type { Connections } from "../instruments/connections";
import type { ConditionsService } from "../live/conditions";
import type { Live } from "../live/live";

export interface RecordingPlan {
  job: Job;
  intervalSeconds: number;
  durationSeconds: number | null;
  /** Where they are not those that Live shows: a nitrogen test has no refrigerant. */
  conditions?: Partial<Conditions>;
  guide?: Guide;
}

export interface Recording extends WriteProgress {
  campaign: Campaign;
  durationSeconds: number | null;
  elapsedSeconds: number;
  isEveryChannelLost: boolean;
}

export interface RecorderStatus {
  recording: Recording | null;
  /** How the last recording ended, until the user has seen it. */
  ending: { campaignId: string; reason: EndReason | "appClosed" } | null;
}

interface RecorderNeeds {
  live: Live;
  connections: Connections;
  conditions: ConditionsService;
}

const INTERRUPTIONS: EndReason[] = ["allChannelsLost", "writeFailed"];

/** Records one campaign at a time, outside React, writing as it goes. */
export function createRecorder(core: Core, { live, connections, conditions }: RecorderNeeds) {
  const { ports, clock, database, settings, notices } = core;
  const store = createStore<RecorderStatus>(() => ({ recording: null, ending: null }));
  let isBusy = false;
  let sampler: { stop: () => void } | null = null;
  let closing = Promise.resolve();

  function show(changes: Partial<Recording>): void {
    store.setState(({ recording }) => ({ recording: recording && { ...recording, ...changes } }));
  }

  function holdPhone(): void {
    const { t } = settings.formatStore.getState();
    connections.setRetriesForever(true);
    ports.screenWake.hold("recording");
    const notice = { title: t("recording.noticeTitle"), text: t("recording.noticeText") };
    ports.backgroundRecording.start(notice).catch((cause: unknown) => {
      notices.report(new Problem("backgroundRefused", { cause }));
    });
  }

  function releasePhone(): void {
    connections.setRetriesForever(false);
    ports.screenWake.release("recording");
    ports.backgroundRecording.stop().catch(notices.report);
    conditions.release();
    isBusy = false;
  }

  function openCampaign({ job, intervalSeconds, guide }: RecordingPlan) {
    const { refrigerant, atmosphereBar } = conditions.store.getState();
    return database.write(async (handle) => {
      await interruptOpenCampaigns(handle);
      // Read inside the queue: the database may have been busy since the tap.
      const [startedAt, origin] = [Date.now(), clock.now()];
      const campaign = await insertCampaign(handle, {
        ...job,
        id: ports.cryptography.newUuid(),
        status: "recording",
        startedAt,
        intervalSeconds,
        refrigerant,
        atmosphereBar,
        check: guide?.check(),
      });
      return { campaign, origin };
    });
  }

  async function close(
    campaign: Campaign,
    writer: CampaignWriter,
    why: EndReason,
    endedAt: number,
  ) {
    await writer.flush();
    const reason = writer.waitingCount() > 0 ? "writeFailed" : why;
    // If even this fails, the next launch or recording finds the campaign open and closes it.
    await database
      .write(async (handle) => {
        if (INTERRUPTIONS.includes(reason)) await interruptOpenCampaigns(handle);
        else await completeCampaign(handle, campaign, endedAt);
      })
      .catch(notices.report);
    releasePhone();
    store.setState({ recording: null, ending: { campaignId: campaign.id, reason } });
  }

  async function start(plan: RecordingPlan): Promise<void> {
    if (isBusy) throw new Problem("alreadyRecording");
    if (live.store.getState().channels.length === 0) throw new Problem("nothingToRecord");
    isBusy = true;
    conditions.fix(plan.conditions ?? {});
    holdPhone();

    const { campaign, origin } = await openCampaign(plan).catch((error: unknown) => {
      releasePhone();
      throw error;
    });

    const { durationSeconds, guide } = plan;
    const atStart = { sampleCount: 0, saveProblem: null, elapsedSeconds: 0 };
    const recording = { campaign, durationSeconds, isEveryChannelLost: false, ...atStart };
    store.setState({ recording, ending: null });

    const writer = createCampaignWriter(database, campaign, show);
    sampler = startSampler({
      campaign,
      origin,
      durationSeconds,
      guide,
      clock,
      live,
      writer,
      onSecond: show,
      onEnd(reason, endedAt) {
        closing = close(campaign, writer, reason, endedAt);
      },
    });
  }

  return {
    store,
    start,
    isBusy: () => isBusy,

    /** Resolves once everything is stored. */
    stop: (): Promise<void> => {
      sampler?.stop();
      return closing;
    },

    dismissEnding: () => store.setState({ ending: null }),

    /** At launch, a campaign that is still marked recording was cut off with the app. */
    async recoverFromCrash(): Promise<void> {
      const [campaignId] = await database.write(interruptOpenCampaigns);
      if (campaignId) store.setState({ ending: { campaignId, reason: "appClosed" } });
    },
  };
}

export type Recorder = ReturnType<typeof createRecorder>;
