import { CHANNEL_QUANTITIES, type ChannelQuantity } from "@/domain/measurement/quantity";
import { viewOf } from "@/utils/bytes";

import { readFloat32 } from "./float32";

export interface Frame {
  channelIndex: number;
  quantity: ChannelQuantity;
  value: number;
  alarm: boolean;
  sensorFault: boolean;
}

const FRAME_BYTES = 7;
export const FRAME_FLAGS = { alarm: 0b01, sensorFault: 0b10 };
export const QUANTITY_CODES: Record<ChannelQuantity, number> = {
  pressure: 1,
  temperature: 2,
  vacuum: 3,
  humidity: 4,
};

/** Null for a short frame or an unknown quantity. Bytes after the seventh are ignored. */
export function decodeFrame(bytes: Uint8Array): Frame | null {
  if (bytes.length < FRAME_BYTES) return null;
  const view = viewOf(bytes);
  const quantity = CHANNEL_QUANTITIES.find((name) => QUANTITY_CODES[name] === view.getUint8(1));
  if (!quantity) return null;
  const flags = view.getUint8(6);
  return {
    channelIndex: view.getUint8(0),
    quantity,
    value: readFloat32(view, 2),
    alarm: (flags & FRAME_FLAGS.alarm) !== 0,
    sensorFault: (flags & FRAME_FLAGS.sensorFault) !== 0,
  };
}
