import { DAY_MS, SECOND_MS } from "@/constants/time";
import { TIMEOUTS_MS } from "@/constants/timeouts";
import { MAX_CAMPAIGN_DAYS } from "@/domain/limits";
import type { Campaign } from "@/domain/records/campaign";
import type { SteadyClock } from "@/utils/steadyClock";

import type { CampaignWriter } from "./campaignWriter";
import type { Guide } from "./guide";
import type { Live } from "../live/live";

export type EndReason = "stopped" | "finished" | "tooLong" | "allChannelsLost" | "writeFailed";

interface SamplerNeeds {
  campaign: Campaign;
  /** The campaign's start, on the steady clock. */
  origin: number;
  durationSeconds: number | null;
  guide: Guide | undefined;
  clock: SteadyClock;
  live: Live;
  writer: CampaignWriter;
  onSecond: (state: { elapsedSeconds: number; isEveryChannelLost: boolean }) => void;
  onEnd: (reason: EndReason, endedAt: number) => void;
}

const TICK_MS = 250;
/** At a slot a second, an hour in which to free some space. */
const MOST_WAITING_WRITES = 3600;

/** Takes each slot of the campaign's time grid, whether a frame or a timer notices that it is due. */
export function startSampler(needs: SamplerNeeds): { stop: () => void } {
  const { campaign, origin, durationSeconds, guide, clock, live, writer } = needs;
  const intervalMs = campaign.intervalSeconds * SECOND_MS;
  const limitMs = durationSeconds ? durationSeconds * SECOND_MS : MAX_CAMPAIGN_DAYS * DAY_MS;
  let nextSlot = 0;
  let lostSince: number | null = null;
  let shownSecond = -1;
  let isRunning = true;

  const elapsedMs = () => Math.min(clock.now() - origin, limitMs);

  function end(reason: EndReason, afterMs = elapsedMs()): void {
    if (!isRunning) return;
    isRunning = false;
    clearInterval(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
    needs.onEnd(reason, campaign.startedAt + afterMs);
  }

  /** Live calls before every change, so each snapshot shows what was fresh at the slot's own time. */
  function takeDueSlots(): void {
    const dueSlot = Math.floor(elapsedMs() / intervalMs);
    while (isRunning && nextSlot <= dueSlot) {
      const slotMs = nextSlot * intervalMs;
      const at = campaign.startedAt + slotMs;
      const snapshot = live.snapshotAt(origin + slotMs);
      const guided = guide?.takeSlot(at, snapshot);
      writer.addSlot(at, [...snapshot.values, ...(guided?.ownValues ?? [])], guide?.check());
      if (guided?.isOver) end("finished", slotMs);
      // Once every reading has expired, the slots up to now are all gaps.
      nextSlot = snapshot.values.length > 0 ? nextSlot + 1 : Math.max(nextSlot + 1, dueSlot);
    }
  }

  function reasonToEnd(): EndReason | null {
    // Counted from when the loss was noticed, so that a clock set forward does not look like one.
    lostSince = live.isEveryChannelLost() ? (lostSince ?? elapsedMs()) : null;
    if (lostSince !== null && elapsedMs() - lostSince > TIMEOUTS_MS.allChannelsLost) {
      return "allChannelsLost";
    }
    if (writer.waitingCount() > MOST_WAITING_WRITES) return "writeFailed";
    if (nextSlot * intervalMs <= limitMs || elapsedMs() < limitMs) return null;
    return durationSeconds ? "finished" : "tooLong";
  }

  function catchUp(): void {
    takeDueSlots();
    const reason = reasonToEnd();
    if (reason) end(reason);

    const elapsedSeconds = Math.floor(elapsedMs() / SECOND_MS);
    if (!isRunning || elapsedSeconds === shownSecond) return;
    shownSecond = elapsedSeconds;
    needs.onSecond({ elapsedSeconds, isEveryChannelLost: lostSince !== null });
  }

  const timer = setInterval(catchUp, TICK_MS);
  const subscriptions = [
    live.onAboutToChange(catchUp),
    live.store.subscribe(catchUp),
    live.onCrossing(({ series, crossing }) => {
      writer.addCrossing(series, { ...crossing, at: campaign.startedAt + (crossing.at - origin) });
    }),
  ];
  catchUp();
  for (const { series, crossing } of live.standingAlarms()) {
    writer.addCrossing(series, { ...crossing, at: campaign.startedAt });
  }

  return {
    stop() {
      catchUp();
      end("stopped");
    },
  };
}
