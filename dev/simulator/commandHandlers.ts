import { ALARM_FLAGS, CHECKSUM_HALF_BYTES, type Command } from "@/protocol/commands";
import type { ReplyStatus } from "@/protocol/reply";
import { bytesToHex, viewOf } from "@/utils/bytes";
import { sha256 } from "@noble/hashes/sha2.js";

import { type Blueprint, type ParameterBlueprint, TEST_LOCK_CODE } from "./blueprints";
import { versionInImage } from "./firmwareImage";
import { type Memory, samplingIntervalMs } from "./memory";
import { descriptionBytes, float32, int32, text } from "./wire";

/** A successful reply's payload, or why the command was refused. */
export type Answer = number[] | Exclude<ReplyStatus, "done" | "more">;
type Handler = (payload: Uint8Array) => Answer;

const LEAST_UPDATE_BATTERY_PERCENT = 30;

function scaleOf(parameter: ParameterBlueprint): number {
  return parameter.type === "number" ? 10 ** parameter.decimals : 1;
}

/** Null for a value that it cannot take. A number is moved to the nearest step. */
function acceptedValue(parameter: ParameterBlueprint, value: number): number | null {
  if (parameter.type === "switch") return value === 0 ? 0 : 1;
  if (parameter.type === "choice") return value in parameter.choices ? value : null;
  const isInRange = value >= parameter.min && value <= parameter.max;
  return isInRange ? Math.round(value / parameter.step) * parameter.step : null;
}

export function createCommandHandlers(
  blueprint: Blueprint,
  memory: Memory,
  reboot: () => void,
): Record<Command["name"], Handler> {
  const sensorOf = (payload: Uint8Array) => memory.sensors[viewOf(payload).getUint8(0)];
  const whenUnlocked =
    (handler: Handler): Handler =>
    (payload) =>
      memory.isLocked ? "locked" : handler(payload);

  const setLock =
    (isLocked: boolean): Handler =>
    (code) => {
      if (new TextDecoder().decode(code) !== TEST_LOCK_CODE) return "wrongCode";
      memory.isLocked = isLocked;
      return [];
    };

  return {
    describe: () =>
      memory.faults.has("garbledDescription") ? text("{?") : descriptionBytes(blueprint),
    readStatus: () => [Number(memory.isLocked), ...int32(samplingIntervalMs(blueprint, memory))],
    lock: setLock(true),
    unlock: setLock(false),

    readParameter([id = -1]) {
      const [parameter, value] = [blueprint.parameters[id], memory.parameters[id]];
      return parameter && value !== undefined
        ? int32(Math.round(value * scaleOf(parameter)))
        : "refused";
    },

    writeParameter: whenUnlocked((payload) => {
      const id = viewOf(payload).getUint8(0);
      const parameter = blueprint.parameters[id];
      if (!parameter) return "refused";
      const value = acceptedValue(
        parameter,
        viewOf(payload).getInt32(1, true) / scaleOf(parameter),
      );
      if (value === null) return "refused";
      memory.parameters[id] = value;
      return [];
    }),

    readAlarm(payload) {
      const sensor = sensorOf(payload);
      if (!sensor) return "refused";
      const { enabled, low, high } = sensor.threshold;
      const flags = Number(enabled) | (Number(low !== null) << 1) | (Number(high !== null) << 2);
      return [flags, ...float32(low ?? 0), ...float32(high ?? 0)];
    },

    writeAlarm: whenUnlocked((payload) => {
      const sensor = sensorOf(payload);
      if (!sensor || !blueprint.capabilities.includes("alarmStorage")) return "refused";
      const flags = viewOf(payload).getUint8(1);
      const limit = (flag: number, offset: number) => {
        if (!(flags & flag)) return null;
        const value = viewOf(payload).getFloat32(offset, true);
        return memory.faults.has("roundsThresholds") ? Math.round(value) : value;
      };
      sensor.threshold = {
        enabled: Boolean(flags & ALARM_FLAGS.enabled),
        low: limit(ALARM_FLAGS.hasLow, 2),
        high: limit(ALARM_FLAGS.hasHigh, 6),
      };
      return [];
    }),

    zero: whenUnlocked((payload) => {
      const sensor = sensorOf(payload);
      if (!sensor) return "refused";
      sensor.zeroOffset += sensor.lastValue;
      sensor.lastValue = 0;
      return [];
    }),

    beginFirmware: whenUnlocked((payload) => {
      if (memory.batteryPercent < LEAST_UPDATE_BATTERY_PERCENT) return "lowBattery";
      memory.spareSlot.bytes = new Uint8Array(viewOf(payload).getUint32(0, true));
      return [];
    }),

    firmwareChecksum([half = 0, ...bytes]) {
      memory.spareSlot.checksum.set(bytes, half * CHECKSUM_HALF_BYTES);
      return [];
    },

    installFirmware: whenUnlocked(() => {
      const { bytes, checksum } = memory.spareSlot;
      if (bytesToHex(sha256(bytes)) !== bytesToHex(checksum)) return "checksumMismatch";
      const version = versionInImage(bytes, blueprint.model);
      if (!version) return "refused";
      if (!memory.faults.has("keepsOldFirmware")) memory.firmware = version;
      reboot();
      return [];
    }),
  };
}
