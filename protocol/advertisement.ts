import type { InstrumentKind } from "@/domain/instruments/instrument";
import { viewOf } from "@/utils/bytes";

import { decodeBatteryPercent, decodeText } from "./gatt";

export interface Advertisement {
  kind: InstrumentKind;
  batteryPercent: number | null;
  model: string;
  serial: string;
}

export const PROFILE_VERSION = 1;

/** A kind's code is its index. */
export const KINDS_BY_CODE: InstrumentKind[] = [
  "other",
  "manifold",
  "vacuum",
  "pressure",
  "temperature",
  "psychrometry",
];

/** The first two bytes are the maker's company id, which the app does not check. */
const OFFSETS = { version: 2, kind: 3, battery: 4, modelLength: 5, serialLength: 6, model: 7 };

/** Reads the manufacturer data of a scan response. Null if it is not this profile's. */
export function decodeAdvertisement(bytes: Uint8Array): Advertisement | null {
  if (bytes.length < OFFSETS.model) return null;
  const view = viewOf(bytes);
  const modelEnd = OFFSETS.model + view.getUint8(OFFSETS.modelLength);
  const serialEnd = modelEnd + view.getUint8(OFFSETS.serialLength);
  if (view.getUint8(OFFSETS.version) !== PROFILE_VERSION || bytes.length < serialEnd) return null;

  const model = decodeText(bytes.subarray(OFFSETS.model, modelEnd));
  const serial = decodeText(bytes.subarray(modelEnd, serialEnd));
  if (model === "" || serial === "") return null;
  return {
    kind: KINDS_BY_CODE[view.getUint8(OFFSETS.kind)] ?? "other",
    batteryPercent: decodeBatteryPercent(bytes.subarray(OFFSETS.battery)),
    model,
    serial,
  };
}
