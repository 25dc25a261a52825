/** A status's code is its index. "more" means that another part of the same reply follows. */
export const STATUSES_BY_CODE = [
  "done",
  "more",
  "refused",
  "locked",
  "wrongCode",
  "lowBattery",
  "checksumMismatch",
] as const;
export type ReplyStatus = (typeof STATUSES_BY_CODE)[number];

export const REPLY_HEADER_BYTES = 3;

export interface Reply {
  opcode: number;
  sequence: number;
  status: ReplyStatus;
  payload: Uint8Array;
}

/** Null for a reply without its whole header. An unknown status is a refusal. */
export function decodeReply(bytes: Uint8Array): Reply | null {
  const [opcode, sequence, statusCode] = bytes;
  if (opcode === undefined || sequence === undefined || statusCode === undefined) return null;
  return {
    opcode,
    sequence,
    status: STATUSES_BY_CODE[statusCode] ?? "refused",
    payload: bytes.subarray(REPLY_HEADER_BYTES),
  };
}
