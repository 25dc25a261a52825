import { KINDS_BY_CODE, PROFILE_VERSION } from "@/protocol/advertisement";
import { FRAME_FLAGS, QUANTITY_CODES } from "@/protocol/frame";

import type { Blueprint } from "./blueprints";

/* The instrument's half of the profile: it writes the bytes that the app's decoders read. */

export const PAYLOAD_BYTES = 20;
const TEST_COMPANY_ID = [0xff, 0xff];
const UNKNOWN_CODE = 0x7f;

export const text = (value: string) => [...new TextEncoder().encode(value)];
export const float32 = (value: number) => [...new Uint8Array(Float32Array.of(value).buffer)];
export const int32 = (value: number) => [...new Uint8Array(Int32Array.of(value).buffer)];

export function advertisementBytes({ kind, model, serial }: Blueprint, batteryPercent: number) {
  const kindCode = KINDS_BY_CODE.findIndex((known) => known === kind);
  return Uint8Array.of(
    ...TEST_COMPANY_ID,
    PROFILE_VERSION,
    kindCode < 0 ? UNKNOWN_CODE : kindCode,
    batteryPercent,
    text(model).length,
    text(serial).length,
    ...text(model),
    ...text(serial),
  );
}

export function frameBytes(
  channelIndex: number,
  quantity: string,
  value: number,
  { alarm = false, sensorFault = false } = {},
): Uint8Array {
  const codes: Record<string, number> = QUANTITY_CODES;
  const flags = (alarm ? FRAME_FLAGS.alarm : 0) | (sensorFault ? FRAME_FLAGS.sensorFault : 0);
  return Uint8Array.of(channelIndex, codes[quantity] ?? UNKNOWN_CODE, ...float32(value), flags);
}

const SIMULATOR_ONLY_FIELDS = ["reads", "initial", "step"];

export function descriptionBytes({
  kind,
  capabilities,
  channels,
  parameters,
}: Blueprint): number[] {
  const description = {
    kind,
    capabilities,
    channels: channels.map((channel, index) => ({ index, ...channel })),
    parameters: parameters.map((parameter, id) => ({ id, ...parameter })),
  };
  const isPublic = (key: string) => !SIMULATOR_ONLY_FIELDS.includes(key);
  return text(
    JSON.stringify(description, (key, value: unknown) => (isPublic(key) ? value : undefined)),
  );
}
