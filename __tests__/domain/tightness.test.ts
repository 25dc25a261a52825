import { judgeTightness } from "@/domain/checks/tightness";

const CRITERIA = { holdSeconds: 600, tolerancePercent: 0.5, atmosphereBar: 1.01325 };
const START = { gaugeBar: 40, celsius: 25 };

/** A hold that starts at 40 bar and 25 °C, and is at `later` from its 100th second on. */
function hold(later = {}, start = START) {
  return Array.from({ length: 601 }, (_, seconds) => ({
    seconds,
    ...start,
    ...(seconds >= 100 && later),
  }));
}

const judge = (points) => judgeTightness(points, CRITERIA);
const without = (points, from, count) =>
  points.filter(({ seconds }) => seconds < from || seconds >= from + count);

it("finds no loss in nitrogen that has only cooled", () => {
  expect(judge(hold({ gaugeBar: 38.9, celsius: 17 })).figures.lossBar).toBeCloseTo(0, 2);
});

it("finds a leak that warming has hidden", () => {
  expect(judge(hold({ gaugeBar: 40, celsius: 30 })).verdict).toBe("fail");
});

it.each([
  [39.8, "pass"],
  [39.79, "fail"],
  [40.2, "pass"],
  [40.21, "inconclusive"],
])("judges an end at %d bar as %s", (gaugeBar, verdict) => {
  expect(judge(hold({ gaugeBar })).verdict).toBe(verdict);
});

it.each([
  [15, "pass"],
  [14.9, "inconclusive"],
])("judges a tight system that cooled to %d °C as %s", (celsius, verdict) => {
  expect(judge(hold({ gaugeBar: 38.62, celsius })).verdict).toBe(verdict);
});

it("doubts a hold whose temperature went far and came back", () => {
  const points = hold().map((point) =>
    point.seconds > 200 && point.seconds < 300 ? { ...point, celsius: 37 } : point,
  );

  expect(judge(points).doubt).toBe("temperatureMoved");
});

it.each([
  [1, "pass"],
  [0.99, "inconclusive"],
])("judges a hold at %d bar as %s", (gaugeBar, verdict) => {
  expect(judge(hold({}, { ...START, gaugeBar })).verdict).toBe(verdict);
});

it.each([0, 600])("lets no glitch at second %d decide", (glitchAt) => {
  const points = hold().map((point) =>
    point.seconds === glitchAt ? { ...point, gaugeBar: 20 } : point,
  );

  expect(judge(points).verdict).toBe("pass");
});

it("doubts a hold that was stopped early", () => {
  expect(judge(hold().slice(0, 598)).verdict).toBe("inconclusive");
});

it("fails a hold that had failed before it was stopped", () => {
  expect(judge(hold({ gaugeBar: 39 }).slice(0, 200)).verdict).toBe("fail");
});

it("doubts a hold that lacks its last readings", () => {
  expect(judge(without(hold(), 585, 14)).verdict).toBe("inconclusive");
});

it.each([
  [60, "pass"],
  [61, "inconclusive"],
])("judges a hold that lacks %d of its 601 readings as %s", (count, verdict) => {
  expect(judge(without(hold(), 200, count)).verdict).toBe(verdict);
});

it("doubts a hold without readings", () => {
  expect(judge([]).verdict).toBe("inconclusive");
});
