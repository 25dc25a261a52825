import { type AlarmThreshold, NO_THRESHOLD } from "@/domain/measurement/threshold";

import type { Blueprint } from "./blueprints";

export interface SensorMemory {
  /** Sent instead of the plant's value, without noise. */
  heldValue: number | null;
  isFaulty: boolean;
  zeroOffset: number;
  lastValue: number;
  threshold: AlarmThreshold;
}

export const FAULTS = [
  "silent",
  "hangsOnConnect",
  "ignoresCommands",
  "garbledDescription",
  "roundsThresholds",
  "corruptsFirmware",
  "dropsDuringTransfer",
  "keepsOldFirmware",
] as const;
export type Fault = (typeof FAULTS)[number];

export function createMemory(blueprint: Blueprint) {
  return {
    firmware: blueprint.firmware,
    batteryPercent: blueprint.batteryPercent,
    rssi: -52 - (Number(blueprint.serial.slice(-2)) % 36 || 0),
    isLocked: false,
    faults: new Set<Fault>(),
    parameters: blueprint.parameters.map(({ initial }) => initial),
    sensors: blueprint.channels.map((): SensorMemory => ({
      heldValue: null,
      isFaulty: false,
      zeroOffset: 0,
      lastValue: 0,
      threshold: NO_THRESHOLD,
    })),
    spareSlot: { bytes: new Uint8Array(), checksum: new Uint8Array(32) },
  };
}

export type Memory = ReturnType<typeof createMemory>;

const FIXED_SAMPLING_SECONDS = 0.5;

export function samplingIntervalMs({ parameters }: Blueprint, memory: Memory): number {
  const id = parameters.findIndex(({ role }) => role === "samplingInterval");
  return (memory.parameters[id] ?? FIXED_SAMPLING_SECONDS) * 1000;
}
