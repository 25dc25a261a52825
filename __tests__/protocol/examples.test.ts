import fs from "node:fs";

import { LOW_SIDE_PROBE } from "@/dev/simulator/blueprints";
import { advertisementBytes, frameBytes } from "@/dev/simulator/wire";
import { decodeAdvertisement } from "@/protocol/advertisement";
import { commands, encodeCommand, encodeFirmwareChunk } from "@/protocol/commands";
import { decodeDescription } from "@/protocol/description";
import { decodeFrame } from "@/protocol/frame";
import { decodeReply } from "@/protocol/reply";

const PAGE = fs.readFileSync("docs/instrument-profile.md", "utf8");

const block = (name) => PAGE.match(new RegExp(`\`\`\`\\w+ ${name}\\n([^\`]*)`))[1];

/** On each line, the bytes end where two spaces begin their explanation. */
function example(name) {
  const hex = block(name)
    .replace(/ {2}.*/g, "")
    .replace(/\s/g, "");
  return Uint8Array.from(Buffer.from(hex, "hex"));
}

const description = () => decodeDescription(new TextEncoder().encode(block("description")));

describe("the app agrees with the profile's example of", () => {
  it("an advertisement", () => {
    expect(decodeAdvertisement(example("advertisement"))).toEqual({
      kind: "pressure",
      batteryPercent: 58,
      model: "SG-P1",
      serial: "240204",
    });
  });

  it("a frame", () => {
    expect(decodeFrame(example("frame"))).toEqual({
      channelIndex: 0,
      quantity: "pressure",
      value: 11,
      alarm: true,
      sensorFault: false,
    });
  });

  it("an alarm write", () => {
    expect(
      encodeCommand(commands.writeAlarm(0, { enabled: true, low: null, high: 10 }), 7),
    ).toEqual(example("write-alarm"));
  });

  it("a refusal", () => {
    expect(decodeReply(example("locked-reply"))).toMatchObject({
      opcode: 0x21,
      sequence: 7,
      status: "locked",
    });
  });

  it("a status", () => {
    expect(commands.readStatus().decode(decodeReply(example("status-reply")).payload)).toEqual({
      locked: true,
      samplingIntervalMs: 500,
    });
  });

  it("a description", () => {
    expect(description().channels).toEqual([
      {
        index: 0,
        label: "P",
        quantity: "pressure",
        rangeMin: -1,
        rangeMax: 60,
        position: "lowSide",
      },
    ]);
  });

  it("a parameter write", () => {
    expect(encodeCommand(commands.writeParameter(description().parameters[0], 2.5), 9)).toEqual(
      example("write-parameter"),
    );
  });

  it("firmware data", () => {
    expect(encodeFirmwareChunk(16, Uint8Array.of(0xde, 0xad, 0xbe, 0xef))).toEqual(
      example("firmware-data"),
    );
  });
});

describe("the simulator agrees with the profile's example of", () => {
  it("an advertisement", () => {
    expect(advertisementBytes(LOW_SIDE_PROBE, 58)).toEqual(example("advertisement"));
  });

  it("a frame", () => {
    expect(frameBytes(0, "pressure", 11, { alarm: true })).toEqual(example("frame"));
  });
});
