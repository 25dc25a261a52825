import fc from "fast-check";

import { atmosphereBarAt, SEA_LEVEL_BAR } from "@/domain/air/atmosphere";
import { dewPointCelsius, wetBulbCelsius } from "@/domain/air/psychrometrics";

const COOLPROP = [
  { celsius: 25, percent: 20, wetBulb: 12.496, dewPoint: 0.506 },
  { celsius: 40, percent: 90, wetBulb: 38.334, dewPoint: 38.04 },
  { celsius: 50, percent: 75, wetBulb: 44.974, dewPoint: 44.325 },
];

describe.each(COOLPROP)("air at $celsius °C and $percent % RH", (air) => {
  it("has CoolProp's wet bulb, within 0.1 K", () => {
    expect(
      Math.abs(wetBulbCelsius(air.celsius, air.percent, SEA_LEVEL_BAR) - air.wetBulb),
    ).toBeLessThan(0.1);
  });

  it("has CoolProp's dew point, within 0.1 K", () => {
    expect(Math.abs(dewPointCelsius(air.celsius, air.percent) - air.dewPoint)).toBeLessThan(0.1);
  });
});

it("puts the wet bulb between the dew point and the dry bulb", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(between(-30, 80), between(1, 100), (celsius, percent) => {
      const wetBulb = wetBulbCelsius(celsius, percent, SEA_LEVEL_BAR);

      expect(wetBulb).toBeGreaterThan(dewPointCelsius(celsius, percent) - 0.001);
      expect(wetBulb).toBeLessThanOrEqual(celsius);
    }),
  );
});

it("gives a lower wet bulb at altitude", () => {
  expect(wetBulbCelsius(30, 20, atmosphereBarAt(2000))).toBeLessThan(
    wetBulbCelsius(30, 20, SEA_LEVEL_BAR),
  );
});

it.each([0, -5, 100.1, NaN])("has no answer for %d %% RH", (percent) => {
  expect([dewPointCelsius(20, percent), wetBulbCelsius(20, percent, SEA_LEVEL_BAR)]).toEqual([
    null,
    null,
  ]);
});

it("has no wet bulb for air above boiling", () => {
  expect(wetBulbCelsius(105, 50, SEA_LEVEL_BAR)).toBeNull();
});
