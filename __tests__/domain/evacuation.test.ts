import { judgeEvacuation } from "@/domain/checks/evacuation";

function judge(micronsAt, { from = 0, to = 600 } = {}) {
  const points = Array.from({ length: to - from + 1 }, (_, index) => ({
    seconds: from + index,
    microns: micronsAt(from + index),
  }));
  return judgeEvacuation(points, { holdSeconds: 600, limitMicrons: 500 });
}

const levellingOffAt = (level) => (seconds) => level - (level - 250) * Math.exp(-seconds / 120);

it("passes a rise that levels off under the limit", () => {
  expect(judge(levellingOffAt(420)).verdict).toBe("pass");
});

it.each([
  [500, "pass"],
  [501, "fail"],
])("judges a steady %d microns as %s", (microns, verdict) => {
  expect(judge(() => microns).verdict).toBe(verdict);
});

it("blames moisture for a rise that levels off over the limit", () => {
  expect(judge(levellingOffAt(1500))).toMatchObject({ verdict: "fail", likelyCause: "moisture" });
});

it("blames a leak for a rise that keeps climbing", () => {
  expect(judge((seconds) => 250 + 20 * seconds)).toMatchObject({
    verdict: "fail",
    likelyCause: "leak",
  });
});

it("blames a leak for a climb off the gauge's scale", () => {
  expect(judge((seconds) => (seconds > 200 ? Infinity : 250 + 100 * seconds)).likelyCause).toBe(
    "leak",
  );
});

it("names no cause from too few readings", () => {
  expect(judge((seconds) => 250 + 50 * seconds, { to: 30 })).toMatchObject({
    verdict: "fail",
    likelyCause: null,
  });
});

it("counts Over range as over the limit", () => {
  expect(judge((seconds) => (seconds > 300 && seconds < 330 ? Infinity : 300)).verdict).toBe(
    "fail",
  );
});

it("lets no brief spike decide", () => {
  expect(judge((seconds) => (seconds > 300 && seconds < 304 ? 9000 : 300)).verdict).toBe("pass");
});

it("ignores readings from before the isolation", () => {
  expect(judge((seconds) => (seconds < 0 ? 5000 : 300), { from: -60 }).verdict).toBe("pass");
});

it("ignores readings from after the hold", () => {
  expect(judge((seconds) => (seconds > 600 ? 5000 : 300), { to: 700 }).verdict).toBe("pass");
});

it("doubts a hold that was stopped early", () => {
  expect(judge(() => 300, { to: 400 }).verdict).toBe("inconclusive");
});

it("sees a small leak behind the first rebound", () => {
  const micronsAt = (seconds) => 420 - 170 * Math.exp(-seconds / 20) + 0.3 * seconds;

  expect(judge(micronsAt).likelyCause).toBe("leak");
});

it("does not blame moisture for a hold that ends off the scale", () => {
  const micronsAt = (seconds) => (seconds > 500 ? Infinity : levellingOffAt(900)(seconds));

  expect(judge(micronsAt).likelyCause).toBe("leak");
});
