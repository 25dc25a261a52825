import fc from "fast-check";

import { parseTypedNumber } from "@/domain/units/typedNumber";
import {
  fromUnit,
  IMPERIAL,
  METRIC,
  PRESSURE_UNIT_NAMES,
  toUnit,
  UNIT_SYSTEMS,
  unitsFor,
  VACUUM_UNIT_NAMES,
} from "@/domain/units/units";

describe("units", () => {
  it.each([
    ["temperature", 100, IMPERIAL, 212],
    ["temperatureDifference", 10, IMPERIAL, 18],
    ["pressure", 1, IMPERIAL, 14.5038],
    ["pressure", 1, { ...METRIC, pressure: "kPa" }, 100],
    ["pressure", 1, { ...METRIC, pressure: "MPa" }, 0.1],
    ["vacuum", 500, { ...METRIC, vacuum: "Pa" }, 66.6612],
    ["vacuum", 500, { ...METRIC, vacuum: "mbar" }, 0.6666],
    ["vacuum", 500, { ...METRIC, vacuum: "Torr" }, 0.5],
    ["mass", 1, IMPERIAL, 2.2046],
    ["altitude", 1609.344, IMPERIAL, 5280],
  ])("convert a %s of %d under %j to %d", (quantity, stored, choice, shown) => {
    expect(toUnit(stored, unitsFor(choice)[quantity])).toBeCloseTo(shown, 4);
  });

  it("round-trip under every choice", () => {
    const anyChoice = fc.record({
      system: fc.constantFrom(...UNIT_SYSTEMS),
      pressure: fc.constantFrom(...PRESSURE_UNIT_NAMES),
      vacuum: fc.constantFrom(...VACUUM_UNIT_NAMES),
    });
    fc.assert(
      fc.property(anyChoice, fc.double({ min: -1e6, max: 1e6, noNaN: true }), (choice, value) => {
        for (const unit of Object.values(unitsFor(choice)))
          expect(fromUnit(toUnit(value, unit), unit)).toBeCloseTo(value, 6);
      }),
    );
  });
});

describe("a typed number", () => {
  it.each([
    ["−25,5", -25.5],
    ["-25.5", -25.5],
    ["  7 ", 7],
    ["- 3", -3],
    ["+4", 4],
    [",5", 0.5],
    ["5.", 5],
    ["0,500", 0.5],
    ["1 000", 1000],
    ["1,234.5", 1234.5],
    ["1.234,5", 1234.5],
  ])("reads %j as %d", (typed, value) => {
    expect(parseTypedNumber(typed)).toEqual({ kind: "number", value });
  });

  it.each(["abc", "1e3", "0x10", "5 bar", "1,2,3", "1 5", "--2", "-", ".", "Infinity"])(
    "refuses %j",
    (typed) => {
      expect(parseTypedNumber(typed)).toEqual({ kind: "notANumber" });
    },
  );

  it.each(["1,000", "1.000"])("finds %j ambiguous where a thousand is possible", (typed) => {
    expect(parseTypedNumber(typed, 25_000)).toEqual({ kind: "ambiguous" });
  });

  it("reads a decimal mark where thousands are impossible", () => {
    expect(parseTypedNumber("1,250", 60)).toEqual({ kind: "number", value: 1.25 });
  });

  it("is the same with a comma as with a point", () => {
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom(".", ","), (hundredths, mark) => {
        const typed = (hundredths / 100).toFixed(2).replace(".", mark);

        expect(parseTypedNumber(typed)).toEqual({ kind: "number", value: hundredths / 100 });
      }),
    );
  });

  it("is never NaN, whatever is typed", () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,-−+ e'") }), (typed) => {
        expect(parseTypedNumber(typed).value).not.toBeNaN();
      }),
    );
  });
});
