import { TIMEOUTS_MS } from "@/constants/timeouts";
import type { ChannelDescription } from "@/domain/instruments/instrument";

/** Only a "fresh" reading is recorded or feeds a calculation. */
export type Reading =
  { state: "fresh"; value: number } | { state: "overRange" | "underRange" | "fault" | "expired" };

export const EXPIRED: Reading = { state: "expired" };

export function readingOf(
  frame: { value: number; sensorFault: boolean },
  { rangeMin, rangeMax }: ChannelDescription,
): Reading {
  if (frame.sensorFault || !Number.isFinite(frame.value)) return { state: "fault" };
  if (frame.value > rangeMax) return { state: "overRange" };
  if (frame.value < rangeMin) return { state: "underRange" };
  return { state: "fresh", value: frame.value };
}

export function freshValueOf(reading: Reading | undefined): number | null {
  return reading?.state === "fresh" ? reading.value : null;
}

/** A gauge that is off its scale is still there: a vacuum probe starts every pull-down that way. */
export function isLost({ state }: Reading): boolean {
  return state === "expired" || state === "fault";
}

export function lifetimeMs(samplingIntervalMs: number): number {
  return Math.max(3 * samplingIntervalMs, TIMEOUTS_MS.freshness);
}
