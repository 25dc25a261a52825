import { judgeCharge } from "@/domain/checks/charge";
import { targetSuperheatKelvin } from "@/domain/checks/targetSuperheat";

const celsius = (fahrenheit) => (fahrenheit - 32) / 1.8;

const VALVE = { meteringDevice: "expansionValve", nameplateSubcoolingK: 6, toleranceK: 1.7 };
/** Carrier's table gives 18 °F, which is 10 K, for this air. */
const ORIFICE = {
  meteringDevice: "fixedOrifice",
  typedOutdoorCelsius: celsius(95),
  typedWetBulbCelsius: celsius(70),
  toleranceK: 2.8,
};

function run(readingsAt, lastSecond = 180) {
  const usual = {
    superheatK: 8,
    subcoolingK: 6,
    evaporatingCelsius: 5,
    condensingCelsius: 42,
    outdoorCelsius: null,
    wetBulbCelsius: null,
  };
  return Array.from({ length: lastSecond + 1 }, (_, seconds) => ({
    seconds,
    ...usual,
    ...readingsAt(seconds),
  }));
}

const steady = (readings, lastSecond?) => run(() => readings, lastSecond);

describe("target superheat", () => {
  it.each([
    [95, 70, 18],
    [55, 50, 9],
    [115, 76, 23],
    [95, 64, 6],
    [92.5, 67, 13.25],
  ])("at %d °F outdoors and %d °F wet bulb is %d °F", (outdoor, wetBulb, target) => {
    expect(targetSuperheatKelvin(celsius(outdoor), celsius(wetBulb)) * 1.8).toBeCloseTo(target, 3);
  });

  it.each([
    [95, 62],
    [96, 64],
    [54, 60],
    [116, 76],
    [80, 77],
  ])("does not exist at %d °F outdoors and %d °F wet bulb", (outdoor, wetBulb) => {
    expect(targetSuperheatKelvin(celsius(outdoor), celsius(wetBulb))).toBeNull();
  });
});

describe("a fixed orifice", () => {
  it.each([
    [7.1, "fail"],
    [7.2, "pass"],
    [12.8, "pass"],
    [12.9, "fail"],
  ])("with %d K of superheat against 10 K is a %s", (superheatK, verdict) => {
    expect(judgeCharge(steady({ superheatK }), ORIFICE).verdict).toBe(verdict);
  });

  it("takes its air temperatures from probes when none is typed", () => {
    const points = steady({ outdoorCelsius: celsius(95), wetBulbCelsius: celsius(70) });

    const { figures } = judgeCharge(points, {
      ...ORIFICE,
      typedOutdoorCelsius: null,
      typedWetBulbCelsius: null,
    });

    expect(figures.targetK).toBeCloseTo(10);
  });

  it("gets no verdict where the table has no target", () => {
    expect(judgeCharge(steady(), { ...ORIFICE, typedWetBulbCelsius: 12 }).doubt).toBe("noTarget");
  });

  it.each([
    [18, 1, "undercharge"],
    [3, 12, "overcharge"],
    [18, 12, "restriction"],
    [3, 6, "lowAirflow"],
    [18, null, null],
  ])(
    "with %d K of superheat and %d K of subcooling hints at %s",
    (superheatK, subcoolingK, hint) => {
      expect(judgeCharge(steady({ superheatK, subcoolingK }), ORIFICE).hint).toBe(hint);
    },
  );
});

describe("an expansion valve", () => {
  it.each([
    [4.2, "fail"],
    [4.3, "pass"],
    [7.7, "pass"],
    [7.8, "fail"],
  ])("with %d K of subcooling against 6 K is a %s", (subcoolingK, verdict) => {
    expect(judgeCharge(steady({ subcoolingK }), VALVE).verdict).toBe(verdict);
  });

  it.each([
    [2, "pass"],
    [1.9, "fail"],
  ])("on target with %d K of superheat is a %s", (superheatK, verdict) => {
    expect(judgeCharge(steady({ superheatK }), VALVE).verdict).toBe(verdict);
  });

  it("does not pass while superheat is unknown", () => {
    expect(judgeCharge(steady({ superheatK: null }), VALVE).doubt).toBe("inputMissing");
  });
});

describe("steadiness", () => {
  it.each([
    [179, "inconclusive"],
    [180, "pass"],
  ])("after %d s gives %s", (lastSecond, verdict) => {
    expect(judgeCharge(steady({}, lastSecond), VALVE).verdict).toBe(verdict);
  });

  it.each([
    [1, "pass"],
    [1.1, "inconclusive"],
  ])("with a step of %d K gives %s", (step, verdict) => {
    expect(
      judgeCharge(
        run((seconds) => ({ subcoolingK: seconds < 90 ? 6 - step : 6 })),
        VALVE,
      ).verdict,
    ).toBe(verdict);
  });

  it("forgets what happened over three minutes ago", () => {
    expect(
      judgeCharge(
        run((seconds) => ({ subcoolingK: seconds < 100 ? 0 : 6 }), 280),
        VALVE,
      ).verdict,
    ).toBe("pass");
  });

  it("is not assumed across a gap", () => {
    const points = run((seconds) => ({ subcoolingK: seconds > 50 && seconds < 100 ? null : 6 }));

    expect(judgeCharge(points, VALVE).verdict).toBe("inconclusive");
  });
});

it.each([
  [{ evaporatingCelsius: 15, condensingCelsius: 25.1 }, undefined],
  [{ evaporatingCelsius: 15, condensingCelsius: 25 }, "notRunning"],
  [{ evaporatingCelsius: 22, condensingCelsius: null }, "notRunning"],
])("a system at %j raises the doubt %s", (readings, doubt) => {
  expect(judgeCharge(steady(readings), ORIFICE).doubt).toBe(doubt);
});
