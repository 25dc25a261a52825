import type { Parameter } from "@/domain/instruments/parameter";
import type { AlarmThreshold } from "@/domain/measurement/threshold";
import { viewOf } from "@/utils/bytes";

import { readFloat32 } from "./float32";

export const OPCODES = {
  describe: 0x01,
  readStatus: 0x02,
  readParameter: 0x10,
  writeParameter: 0x11,
  readAlarm: 0x20,
  writeAlarm: 0x21,
  lock: 0x30,
  unlock: 0x31,
  zero: 0x40,
  beginFirmware: 0x50,
  firmwareChecksum: 0x51,
  installFirmware: 0x52,
};

export const ALARM_FLAGS = { enabled: 0b001, hasLow: 0b010, hasHigh: 0b100 };
export const FIRMWARE_OFFSET_BYTES = 4;
export const CHECKSUM_HALF_BYTES = 16;

/** What to send, and how to read the payload of a successful reply. */
export interface Command<Result = true> {
  name: keyof typeof OPCODES;
  payload: number[];
  /** Null if the payload is too short. */
  decode: (payload: Uint8Array) => Result | null;
}

export interface Status {
  locked: boolean;
  samplingIntervalMs: number;
}

function int32(value: number): number[] {
  const bytes = new Uint8Array(4);
  viewOf(bytes).setInt32(0, value, true);
  return [...bytes];
}

function float32(value: number): number[] {
  const bytes = new Uint8Array(4);
  viewOf(bytes).setFloat32(0, value, true);
  return [...bytes];
}

function order(name: Command["name"], payload: number[] = []): Command {
  return { name, payload, decode: () => true };
}

function question<Result>(
  name: Command["name"],
  payload: number[],
  answerBytes: number,
  read: (answer: DataView) => Result,
): Command<Result> {
  const decode = (answer: Uint8Array) =>
    answer.length < answerBytes ? null : read(viewOf(answer));
  return { name, payload, decode };
}

/** Numbers travel as whole multiples of their last decimal, so that a read-back is exact. */
function scaleOf(parameter: Parameter): number {
  return parameter.type === "number" ? 10 ** parameter.decimals : 1;
}

export const commands = {
  describe: (): Command<Uint8Array> => ({ name: "describe", payload: [], decode: (json) => json }),

  readStatus: () =>
    question<Status>("readStatus", [], 5, (answer) => ({
      locked: (answer.getUint8(0) & 1) !== 0,
      samplingIntervalMs: answer.getUint32(1, true),
    })),

  readParameter: (parameter: Parameter) =>
    question("readParameter", [parameter.id], 4, (answer) => {
      return answer.getInt32(0, true) / scaleOf(parameter);
    }),

  writeParameter: (parameter: Parameter, value: number) =>
    order("writeParameter", [parameter.id, ...int32(Math.round(value * scaleOf(parameter)))]),

  readAlarm: (channelIndex: number) =>
    question<AlarmThreshold>("readAlarm", [channelIndex], 9, (answer) => {
      const flags = answer.getUint8(0);
      return {
        enabled: (flags & ALARM_FLAGS.enabled) !== 0,
        low: flags & ALARM_FLAGS.hasLow ? readFloat32(answer, 1) : null,
        high: flags & ALARM_FLAGS.hasHigh ? readFloat32(answer, 5) : null,
      };
    }),

  writeAlarm(channelIndex: number, { enabled, low, high }: AlarmThreshold) {
    const flags =
      (enabled ? ALARM_FLAGS.enabled : 0) |
      (low === null ? 0 : ALARM_FLAGS.hasLow) |
      (high === null ? 0 : ALARM_FLAGS.hasHigh);
    return order("writeAlarm", [channelIndex, flags, ...float32(low ?? 0), ...float32(high ?? 0)]);
  },

  lock: (code: string) => order("lock", [...new TextEncoder().encode(code)]),
  unlock: (code: string) => order("unlock", [...new TextEncoder().encode(code)]),
  zero: (channelIndex: number) => order("zero", [channelIndex]),

  beginFirmware: (sizeBytes: number) => order("beginFirmware", int32(sizeBytes)),

  /** A SHA-256 does not fit one 20-byte write, so it goes in halves. */
  firmwareChecksum(half: 0 | 1, sha256: Uint8Array) {
    const start = half * CHECKSUM_HALF_BYTES;
    return order("firmwareChecksum", [
      half,
      ...sha256.subarray(start, start + CHECKSUM_HALF_BYTES),
    ]);
  },

  installFirmware: () => order("installFirmware"),
};

export function encodeCommand({ name, payload }: Command<unknown>, sequence: number): Uint8Array {
  return Uint8Array.of(OPCODES[name], sequence, ...payload);
}

export function encodeFirmwareChunk(offset: number, data: Uint8Array): Uint8Array {
  const chunk = new Uint8Array(FIRMWARE_OFFSET_BYTES + data.length);
  viewOf(chunk).setUint32(0, offset, true);
  chunk.set(data, FIRMWARE_OFFSET_BYTES);
  return chunk;
}
