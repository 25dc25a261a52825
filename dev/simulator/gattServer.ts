import { type Command, FIRMWARE_OFFSET_BYTES, OPCODES } from "@/protocol/commands";
import { type Characteristic, CHARACTERISTICS } from "@/protocol/gatt";
import { REPLY_HEADER_BYTES, type ReplyStatus, STATUSES_BY_CODE } from "@/protocol/reply";
import { viewOf } from "@/utils/bytes";

import type { Blueprint } from "./blueprints";
import { type Answer, createCommandHandlers } from "./commandHandlers";
import type { Memory } from "./memory";
import { PAYLOAD_BYTES, text } from "./wire";

interface Hardware {
  notify: (characteristic: Characteristic, bytes: Uint8Array) => void;
  reboot: () => void;
  dropLink: () => void;
}

const COMMAND_NAMES = Object.keys(OPCODES) as Command["name"][];
const PART_BYTES = PAYLOAD_BYTES - REPLY_HEADER_BYTES;

/** What an instrument does with the reads and writes that reach it. */
export function createGattServer(blueprint: Blueprint, memory: Memory, hardware: Hardware) {
  const handlers = createCommandHandlers(blueprint, memory, hardware.reboot);

  function reply(command: Uint8Array, answer: Answer): void {
    const send = (status: ReplyStatus, part: number[]) => {
      const header = [...command.subarray(0, 2), STATUSES_BY_CODE.indexOf(status)];
      hardware.notify(CHARACTERISTICS.reply, Uint8Array.of(...header, ...part));
    };
    if (typeof answer === "string") return send(answer, []);
    while (answer.length > PART_BYTES) send("more", answer.splice(0, PART_BYTES));
    send("done", answer);
  }

  function runCommand(command: Uint8Array): void {
    if (memory.faults.has("ignoresCommands")) return;
    const name = COMMAND_NAMES.find((known) => OPCODES[known] === command[0]);
    reply(command, name ? handlers[name](command.subarray(2)) : "refused");
  }

  function storeChunk(chunk: Uint8Array): void {
    const { bytes } = memory.spareSlot;
    const offset = viewOf(chunk).getUint32(0, true);
    const isPastHalf = offset > bytes.length / 2;
    if (isPastHalf && memory.faults.has("dropsDuringTransfer")) return hardware.dropLink();
    if (isPastHalf && memory.faults.has("corruptsFirmware")) return;
    bytes.set(chunk.subarray(FIRMWARE_OFFSET_BYTES), offset);
  }

  return {
    read({ uuid }: Characteristic): Uint8Array {
      const values = {
        [CHARACTERISTICS.model.uuid]: text(blueprint.model),
        [CHARACTERISTICS.serial.uuid]: text(blueprint.serial),
        [CHARACTERISTICS.firmwareVersion.uuid]: text(memory.firmware),
        [CHARACTERISTICS.battery.uuid]: [memory.batteryPercent],
      };
      const value = values[uuid];
      if (!value) throw new Error(`${uuid} cannot be read`);
      return Uint8Array.from(value);
    },

    write({ uuid }: Characteristic, bytes: Uint8Array): void {
      if (bytes.length > PAYLOAD_BYTES) throw new Error("Too long for Bluetooth 4.0");
      if (uuid === CHARACTERISTICS.command.uuid) runCommand(bytes);
      else if (uuid === CHARACTERISTICS.firmwareData.uuid) storeChunk(bytes);
      else throw new Error(`${uuid} cannot be written`);
    },
  };
}
