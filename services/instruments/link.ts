import { TIMEOUTS_MS } from "@/constants/timeouts";
import { MAX_DESCRIPTION_BYTES } from "@/domain/limits";
import { Problem, type ProblemCode } from "@/domain/problem";
import { type BleConnection, BleFailure } from "@/ports/bleTransport";
import { type Command, encodeCommand, OPCODES } from "@/protocol/commands";
import { type Characteristic, CHARACTERISTICS } from "@/protocol/gatt";
import { decodeReply, type Reply, type ReplyStatus } from "@/protocol/reply";
import { withDeadline } from "@/utils/deadline";
import { createTaskQueue } from "@/utils/taskQueue";

const REFUSALS: Record<Exclude<ReplyStatus, "done" | "more">, ProblemCode> = {
  refused: "instrumentRefused",
  locked: "instrumentLocked",
  wrongCode: "wrongCode",
  lowBattery: "batteryTooLow",
  checksumMismatch: "transferCorrupt",
};

const SLOW_COMMANDS: Command["name"][] = ["describe", "beginFirmware", "installFirmware"];

/** An operation can fail on a dropped link before the radio has reported the drop. */
function problemFrom(cause: unknown): Problem {
  if (cause instanceof Problem) return cause;
  const isDropped = cause instanceof BleFailure && cause.reason === "disconnected";
  return new Problem(isDropped ? "connectionLost" : "noAnswer", { cause });
}

/** One instrument's connection, behind a queue in which every operation has a deadline. */
export function createLink(connection: BleConnection) {
  const enqueue = createTaskQueue();
  let isOpen = true;
  let lastSequence = 0;
  let onReply: ((reply: Reply) => void) | null = null;
  let abortCurrent: (() => void) | null = null;

  connection.subscribe(CHARACTERISTICS.reply, (bytes) => {
    const reply = decodeReply(bytes);
    if (reply) onReply?.(reply);
  });

  function run<Result>(operation: () => Promise<Result>, timeoutMs = TIMEOUTS_MS.command) {
    return enqueue(async () => {
      if (!isOpen) throw new Problem("connectionLost");
      const outcome = new Promise<Result>((resolve, reject) => {
        abortCurrent = () => reject(new Problem("connectionLost"));
        operation().then(resolve, (cause: unknown) => reject(problemFrom(cause)));
      });
      try {
        return await withDeadline(outcome, timeoutMs, () => new Problem("noAnswer"));
      } finally {
        onReply = null;
        abortCurrent = null;
      }
    });
  }

  /** The sequence number keeps a late reply from being taken for the next command's. */
  function exchange(command: Command<unknown>): Promise<Uint8Array> {
    lastSequence = (lastSequence + 1) % 256;
    const sequence = lastSequence;
    const received: number[] = [];

    const answer = new Promise<Uint8Array>((resolve, reject) => {
      onReply = (reply) => {
        if (reply.opcode !== OPCODES[command.name] || reply.sequence !== sequence) return;
        received.push(...reply.payload);
        if (received.length > MAX_DESCRIPTION_BYTES) reject(new Problem("descriptionTooLarge"));
        else if (reply.status === "done") resolve(Uint8Array.from(received));
        else if (reply.status !== "more") reject(new Problem(REFUSALS[reply.status]));
      };
    });
    const written = connection.write(CHARACTERISTICS.command, encodeCommand(command, sequence));
    return Promise.all([answer, written]).then(([payload]) => payload);
  }

  /** Fails whatever is waiting. Call it once the connection has ended, whoever ended it. */
  function markClosed(): void {
    isOpen = false;
    abortCurrent?.();
  }

  return {
    maxPayloadBytes: connection.maxPayloadBytes,
    subscribe: connection.subscribe,
    read: (characteristic: Characteristic) => run(() => connection.read(characteristic)),
    write: (characteristic: Characteristic, bytes: Uint8Array) =>
      run(() => connection.write(characteristic, bytes)),
    readRssi: () => run(connection.readRssi),

    async send<Result>(command: Command<Result>): Promise<Result> {
      const timeout = SLOW_COMMANDS.includes(command.name) ? "slowCommand" : "command";
      const result = command.decode(await run(() => exchange(command), TIMEOUTS_MS[timeout]));
      if (result === null) throw new Problem("noAnswer");
      return result;
    },

    isOpen: () => isOpen,
    markClosed,
    close(): Promise<void> {
      markClosed();
      return connection.disconnect();
    },
  };
}

export type Link = ReturnType<typeof createLink>;
