import { Problem, type ProblemCode, problemCodeOf } from "@/domain/problem";
import { commands, encodeFirmwareChunk, FIRMWARE_OFFSET_BYTES } from "@/protocol/commands";
import { CHARACTERISTICS } from "@/protocol/gatt";
import { hexToBytes } from "@/utils/bytes";
import type { LongTask } from "@/utils/longTask";

import type { Link } from "../instruments/link";

const SILENCES: ProblemCode[] = ["connectionLost", "noAnswer"];

/** Whether the link failed, as opposed to the instrument saying no. */
export function isSilence(error: unknown): boolean {
  return SILENCES.includes(problemCodeOf(error));
}

/** Fills the instrument's spare slot. Its running firmware is untouched, however this ends. */
export async function transferPackage(
  link: Link,
  { bytes, checksum }: { bytes: Uint8Array; checksum: string },
  { signal, onProgress }: LongTask,
): Promise<void> {
  const chunkBytes = link.maxPayloadBytes - FIRMWARE_OFFSET_BYTES;
  try {
    await link.send(commands.beginFirmware(bytes.length));
    await link.send(commands.firmwareChecksum(0, hexToBytes(checksum)));
    await link.send(commands.firmwareChecksum(1, hexToBytes(checksum)));
    for (let offset = 0; offset < bytes.length && !signal.aborted; offset += chunkBytes) {
      const data = bytes.subarray(offset, offset + chunkBytes);
      await link.write(CHARACTERISTICS.firmwareData, encodeFirmwareChunk(offset, data));
      onProgress((offset + data.length) / bytes.length);
    }
  } catch (cause) {
    throw isSilence(cause) ? new Problem("transferFailed", { cause }) : cause;
  }
}
