import type { Check } from "@/domain/checks/check";
import type { Conditions } from "@/domain/live/calculations";
import type { Series } from "@/domain/measurement/series";

import type { Customer, Equipment, Operator } from "./directory";

export type CampaignStatus = "recording" | "completed" | "interrupted";

/** Who and what a campaign is for. */
export interface Job {
  customerId: string | null;
  equipmentId: string | null;
  operatorId: string | null;
}

export const NO_JOB: Job = { customerId: null, equipmentId: null, operatorId: null };

export interface Campaign extends Job, Conditions {
  id: string;
  /** What its samples refer to, on this phone only. */
  key: number;
  status: CampaignStatus;
  startedAt: number;
  endedAt: number | null;
  intervalSeconds: number;
  /** How many times have at least one value. */
  sampleCount: number;
  lastSampleAt: number | null;
  notes: string;
  remarks: string;
  check: Check | null;
}

export interface CheckCampaign extends Campaign {
  check: Check;
}

export interface CampaignWithJob extends Campaign {
  customer: Customer | null;
  equipment: Equipment | null;
  operator: Operator | null;
}

export interface RecordedSeries extends Series {
  /** Its number within the campaign. */
  number: number;
  /** Null for a channel that raised an alarm but never gave a value. */
  statistics: { min: number; average: number; max: number; count: number } | null;
}

export interface OpenCampaign extends CampaignWithJob {
  series: RecordedSeries[];
  alarmCount: number;
}

/** From its start to its end or, while it runs, to its latest sample. */
export function periodOf({ startedAt, endedAt, lastSampleAt }: Campaign) {
  return { from: startedAt, to: endedAt ?? lastSampleAt ?? startedAt };
}
