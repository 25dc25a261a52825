import { TIMEOUTS_MS } from "@/constants/timeouts";
import type { Alarm, AlarmThreshold } from "@/domain/measurement/threshold";

import type { Reading } from "./reading";

function beyond(reading: Reading, { low, high, enabled }: AlarmThreshold): Alarm | null {
  if (!enabled) return null;
  if (reading.state === "overRange" && high !== null) return "high";
  if (reading.state === "underRange" && low !== null) return "low";
  if (reading.state !== "fresh") return null;
  if (high !== null && reading.value > high) return "high";
  if (low !== null && reading.value < low) return "low";
  return null;
}

export function alarmOf(reading: Reading, threshold: AlarmThreshold, alarmBit: boolean) {
  return beyond(reading, threshold) ?? (alarmBit ? "instrument" : null);
}

/** Tells, frame by frame, whether an alarm is a new crossing, so that a hovering value counts once. */
export function createCrossingDetector(): (alarm: Alarm | null, at: number) => boolean {
  let counted: Alarm | null = null;
  let insideSince: number | null = null;

  return (alarm, at) => {
    if (insideSince !== null && at - insideSince >= TIMEOUTS_MS.alarmRearm) counted = null;
    if (alarm === null) {
      insideSince ??= at;
      return false;
    }
    insideSince = null;
    const changedSide = alarm !== counted && alarm !== "instrument" && counted !== "instrument";
    const isNew = counted === null || changedSide;
    counted = alarm;
    return isNew;
  };
}
