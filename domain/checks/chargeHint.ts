import { exceeds } from "@/utils/statistics";

export type Level = "low" | "normal" | "high";
export type ChargeHint = "undercharge" | "overcharge" | "restriction" | "lowAirflow";

export interface Band {
  targetK: number;
  toleranceK: number;
}

/** Rules of thumb for the value that is not being judged. They shape the hint, never the verdict. */
export const USUAL_SUPERHEAT: Band = { targetK: 7.5, toleranceK: 3.5 };
export const USUAL_SUBCOOLING: Band = { targetK: 6, toleranceK: 3 };

export function levelOf(kelvin: number, { targetK, toleranceK }: Band): Level {
  if (exceeds(kelvin - targetK, toleranceK)) return "high";
  if (exceeds(targetK - kelvin, toleranceK)) return "low";
  return "normal";
}

/** By superheat, then by subcooling. A valve holds superheat normal over a wide range of charge. */
export const CHARGE_HINTS: Record<Level, Record<Level, ChargeHint | null>> = {
  high: { low: "undercharge", normal: null, high: "restriction" },
  normal: { low: "undercharge", normal: null, high: "overcharge" },
  low: { low: null, normal: "lowAirflow", high: "overcharge" },
};
