import type { ChargeCriteria, ChargeOutcome } from "./charge";
import type { EvacuationCriteria, EvacuationOutcome } from "./evacuation";
import type { TightnessCriteria, TightnessOutcome } from "./tightness";

interface CheckOf<Kind, Criteria, Outcome> {
  kind: Kind;
  criteria: Criteria;
  outcome: Outcome;
  /** The series that the verdict rests on. */
  seriesKeys: string[];
  /** Null before the hold, and for a charge check, which has none. */
  holdStartedAt: number | null;
}

export type TightnessCheck = CheckOf<"tightness", TightnessCriteria, TightnessOutcome>;
export type EvacuationCheck = CheckOf<"evacuation", EvacuationCriteria, EvacuationOutcome>;
export type ChargeCheck = CheckOf<"charge", ChargeCriteria, ChargeOutcome>;

/** What makes a campaign a guided check. It is stored with the campaign. */
export type Check = TightnessCheck | EvacuationCheck | ChargeCheck;

/** In the order of a commissioning. */
export const CHECK_KINDS = ["tightness", "evacuation", "charge"] as const;
export type CheckKind = Check["kind"];

export const DEFAULT_CRITERIA = {
  tightnessHoldMinutes: 60,
  tightnessTolerancePercent: 0.5,
  evacuationHoldMinutes: 10,
  evacuationLimitMicrons: 500,
  superheatToleranceK: 2.8,
  subcoolingToleranceK: 1.7,
};
export type RememberedCriteria = typeof DEFAULT_CRITERIA;
