import type { Database, Handle } from "@/database/database";
import { insertCrossing, insertSlot, saveCheck, saveSeries } from "@/database/queries/recording";
import type { Check } from "@/domain/checks/check";
import { inDisplayOrder, type Series, type SeriesValue } from "@/domain/measurement/series";
import type { AlarmCrossing } from "@/domain/measurement/threshold";
import { type ProblemCode, problemCodeOf } from "@/domain/problem";
import type { Campaign } from "@/domain/records/campaign";
import { createTaskQueue } from "@/utils/taskQueue";

export interface WriteProgress {
  sampleCount: number;
  /** Why the last write failed, until one succeeds. */
  saveProblem: ProblemCode | null;
}

interface Write {
  run: (handle: Handle) => Promise<void>;
  samples: 0 | 1;
}

/**
 * Writes a campaign as it is recorded. A write that fails waits in memory with those after it and
 * is tried again, so freeing some space in time loses nothing.
 */
export function createCampaignWriter(
  database: Database,
  campaign: Campaign,
  onProgress: (progress: WriteProgress) => void,
) {
  const waiting: Write[] = [];
  const enqueue = createTaskQueue();
  const saved = new Map<string, { number: number; limits: string }>();
  let sampleCount = 0;

  async function writeWaiting(): Promise<void> {
    try {
      for (let write = waiting[0]; write; write = waiting[0]) {
        await database.writeQuietly(write.run);
        waiting.shift();
        sampleCount += write.samples;
        onProgress({ sampleCount, saveProblem: null });
      }
    } catch (error) {
      onProgress({ sampleCount, saveProblem: problemCodeOf(error) });
    }
  }

  function write(run: Write["run"], samples: Write["samples"] = 0): void {
    waiting.push({ run, samples });
    void enqueue(writeWaiting);
  }

  /** A channel that moves to another position starts a new series. */
  function numberOf(series: Series): number {
    const identity = `${series.key} at ${series.position}`;
    const known = saved.get(identity);
    const number = known?.number ?? saved.size;
    const limits = series.limits.join();
    // An alarm that is switched off halfway keeps its dashed line, which explains its marks.
    if (!known || (limits !== "" && limits !== known.limits)) {
      saved.set(identity, { number, limits });
      write((handle) => saveSeries(handle, campaign, number, series));
    }
    return number;
  }

  return {
    addSlot(at: number, values: SeriesValue[], check: Check | undefined): void {
      if (values.length === 0 && !check) return;
      // Numbered in the order of an export's columns, whose rows then need no rearranging.
      inDisplayOrder(values.map(({ series }) => series)).forEach(numberOf);
      const numbered = values.map(({ series, value }): [number, number] => [
        numberOf(series),
        value,
      ]);
      const run = async (handle: Handle) => {
        if (numbered.length > 0) await insertSlot(handle, campaign, at, numbered);
        if (check) await saveCheck(handle, campaign, check);
      };
      write(run, numbered.length > 0 ? 1 : 0);
    },

    addCrossing(series: Series, crossing: AlarmCrossing): void {
      const number = numberOf(series);
      write((handle) => insertCrossing(handle, campaign, number, crossing));
    },

    waitingCount: () => waiting.length,
    /** One more try. Never rejects: `waitingCount` tells whether everything is stored. */
    flush: () => enqueue(writeWaiting),
  };
}

export type CampaignWriter = ReturnType<typeof createCampaignWriter>;
