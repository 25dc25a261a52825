import fc from "fast-check";

import { atmosphereBarAt } from "@/domain/air/atmosphere";
import { findRefrigerant, REFRIGERANT_NAMES } from "@/domain/refrigerants/refrigerant";
import { saturationCelsius, whyOutsideTable } from "@/domain/refrigerants/saturation";

const COOLPROP = [
  ["R-32", 1.5, -43.635],
  ["R-32", 9.3, 4.263],
  ["R-32", 31, 49.428],
  ["R-134a", 0.6, -36.935],
  ["R-134a", 3.1, 1.586],
  ["R-134a", 14, 52.422],
  ["R-290", 2.2, -22.898],
  ["R-290", 17, 49.642],
  ["R-744", 12, -35.057],
  ["R-744", 45, 9.98],
  ["R-744", 72, 29.917],
  ["R-717", 0.8, -37.917],
  ["R-717", 13, 33.691],
];

const PUBLISHED = [
  ["R-32", "bubble", 1.01325, -51.651, "ASHRAE"],
  ["R-22", "bubble", 9.3835, 21.11, "Arkema"],
  ["R-134a", "bubble", 19.14, 65.56, "Arkema"],
  ["R-404A", "dew", 6.9014, 4.44, "Arkema"],
  ["R-404A", "bubble", 7.0048, 4.44, "Arkema"],
  ["R-407C", "bubble", 6.5428, 4.44, "Arkema"],
  ["R-407C", "dew", 22.159, 54.44, "Arkema"],
  ["R-410A", "dew", 2.8197, -28.89, "Arkema"],
  ["R-410A", "bubble", 33.963, 54.44, "Arkema"],
  ["R-513A", "dew", 10.121, 37.78, "Arkema"],
  ["R-717", "bubble", 1.01325, -33.4, "Bitzer"],
  ["R-454B", "dew", 1.01325, -49.5, "Bitzer"],
  ["R-1234yf", "bubble", 14.458, 54.44, "Chemours"],
  ["R-454B", "bubble", 41.099, 65.56, "Daikin"],
  ["R-448A", "bubble", 1.0132, -46.11, "Honeywell"],
  ["R-448A", "dew", 1.0132, -39.94, "Honeywell"],
];

const anyRefrigerant = fc.constantFrom(...REFRIGERANT_NAMES);
const pressureInEveryTable = fc.double({ min: 6, max: 20, noNaN: true });

describe("saturation temperature", () => {
  it.each(COOLPROP)("of %s at %d bar is within 0.02 K of CoolProp", (name, bar, celsius) => {
    expect(Math.abs(saturationCelsius(name, "dew", bar) - celsius)).toBeLessThan(0.02);
  });

  it.each(PUBLISHED)(
    "of %s (%s) at %d bar is near the %d °C of %s",
    (name, curve, bar, celsius) => {
      expect(Math.abs(saturationCelsius(name, curve, bar) - celsius)).toBeLessThan(0.5);
    },
  );

  it.each([
    ["dew", -24.7],
    ["bubble", -30.9],
  ])("follows the glide of R-448A on its %s curve", (curve, celsius) => {
    expect(saturationCelsius("R-448A", curve, 1 + atmosphereBarAt(0))).toBeCloseTo(celsius, 1);
  });

  it.each([96, 0.5, 0, -1, NaN, Infinity])("is unknown for R-744 at %d bar", (bar) => {
    expect(saturationCelsius("R-744", "bubble", bar)).toBeNull();
  });

  it("rises with pressure", () => {
    fc.assert(
      fc.property(anyRefrigerant, pressureInEveryTable, (name, bar) => {
        expect(saturationCelsius(name, "dew", bar + 0.01)).toBeGreaterThan(
          saturationCelsius(name, "dew", bar),
        );
      }),
    );
  });

  it("is never lower at the dew point than at the bubble point", () => {
    fc.assert(
      fc.property(anyRefrigerant, pressureInEveryTable, (name, bar) => {
        expect(saturationCelsius(name, "dew", bar)).toBeGreaterThanOrEqual(
          saturationCelsius(name, "bubble", bar),
        );
      }),
    );
  });

  it.each([
    ["R-744", 96, "aboveCritical"],
    ["R-410A", 60, "aboveTable"],
    ["R-410A", 0.01, "belowTable"],
  ])("says why %s at %d bar is outside its table", (name, bar, reason) => {
    expect(whyOutsideTable(name, "bubble", bar)).toBe(reason);
  });
});

describe("refrigerants", () => {
  it("number 47", () => {
    expect(REFRIGERANT_NAMES).toHaveLength(47);
  });

  it.each(["R-410A", "R410A", "r 410a"])("are found under the spelling %s", (spelling) => {
    expect(findRefrigerant(spelling)).toBe("R-410A");
  });

  it("are not guessed from part of a name", () => {
    expect(findRefrigerant("R-407")).toBeNull();
  });
});
