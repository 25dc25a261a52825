import fc from "fast-check";

import { MANIFOLD } from "@/dev/simulator/blueprints";
import { descriptionBytes, frameBytes } from "@/dev/simulator/wire";
import { decodeAdvertisement } from "@/protocol/advertisement";
import { decodeDescription } from "@/protocol/description";
import { decodeFrame } from "@/protocol/frame";
import { decodeReply } from "@/protocol/reply";

const describeAs = (json) => decodeDescription(new TextEncoder().encode(JSON.stringify(json)));
const CHANNEL = { index: 0, label: "P", quantity: "pressure", min: 0, max: 1 };

it.each([decodeFrame, decodeAdvertisement, decodeDescription, decodeReply])(
  "no bytes make %p throw",
  (decode) => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 40, size: "max" }), (bytes) => {
        expect(() => decode(bytes)).not.toThrow();
      }),
    );
  },
);

describe("a frame", () => {
  const frame = frameBytes(2, "temperature", 10.1);

  it("gives back any value of up to six digits as it was meant", () => {
    fc.assert(
      fc.property(fc.integer({ min: -999_999, max: 999_999 }), (hundredths) => {
        expect(decodeFrame(frameBytes(0, "pressure", hundredths / 100)).value).toBe(
          hundredths / 100,
        );
      }),
    );
  });

  it("is dropped when short", () => {
    expect(decodeFrame(frame.subarray(0, 6))).toBeNull();
  });

  it("is read without its trailing bytes", () => {
    expect(decodeFrame(Uint8Array.of(...frame, 9, 9))).toEqual(decodeFrame(frame));
  });

  it("is dropped when its quantity is unknown", () => {
    expect(decodeFrame(frameBytes(0, "current", 1))).toBeNull();
  });
});

describe("a description", () => {
  it("never throws when one byte is damaged", () => {
    const whole = descriptionBytes(MANIFOLD);
    fc.assert(
      fc.property(fc.nat(whole.length - 1), fc.nat(255), (index, byte) => {
        expect(() => decodeDescription(Uint8Array.from(whole.with(index, byte)))).not.toThrow();
      }),
    );
  });

  it("never throws on any JSON", () => {
    const anyFields = fc.record({
      kind: fc.jsonValue(),
      channels: fc.jsonValue(),
      parameters: fc.jsonValue(),
    });
    fc.assert(
      fc.property(fc.oneof(fc.jsonValue(), anyFields), (json) => {
        expect(() => describeAs(json)).not.toThrow();
      }),
    );
  });

  it("treats an unknown kind as other", () => {
    expect(describeAs({ kind: "scale" }).kind).toBe("other");
  });

  it("skips an unknown capability", () => {
    expect(describeAs({ kind: "scale", capabilities: ["tare", "lock"] }).capabilities).toEqual([
      "lock",
    ]);
  });

  it("skips a channel of an unknown quantity", () => {
    expect(
      describeAs({ kind: "scale", channels: [{ quantity: "weight" }, CHANNEL] }).channels,
    ).toHaveLength(1);
  });

  it("ignores a position that does not suit the quantity", () => {
    expect(
      describeAs({ kind: "pressure", channels: [{ ...CHANNEL, position: "returnAir" }] })
        .channels[0].position,
    ).toBeNull();
  });

  it("is unreadable when two channels share an index", () => {
    expect(describeAs({ kind: "pressure", channels: [CHANNEL, CHANNEL] })).toBeNull();
  });
});
