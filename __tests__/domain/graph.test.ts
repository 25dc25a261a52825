import { rangeAround, spanNear } from "@/domain/graph/inspection";
import { layOutGraph } from "@/domain/graph/layout";
import { IMPERIAL, METRIC, unitsFor } from "@/domain/units/units";

const span = (at, min, max = min, afterGap = false) => ({ from: at, to: at, min, max, afterGap });
const line = (quantity, spans, more = {}) => ({
  key: quantity,
  label: quantity,
  styleIndex: 0,
  limits: [],
  alarms: [],
  quantity,
  spans,
  ...more,
});

/** A hundred milliseconds on a hundred pixels each way. */
function panelsOf(lines, units = METRIC) {
  return layOutGraph({ range: { from: 0, to: 100 }, lines, events: [] }, unitsFor(units), {
    width: 100,
    height: 100,
  }).panels;
}

const pathOf = (spans) => panelsOf([line("pressure", spans)])[0].lines[0].path;

describe("a graph's layout", () => {
  it("has one panel for each quantity", () => {
    const lines = ["temperature", "pressure", "temperature"].map((quantity) =>
      line(quantity, [span(0, 1)]),
    );

    expect(panelsOf(lines).map(({ quantity }) => quantity)).toEqual(["pressure", "temperature"]);
  });

  it("lifts the pen over a gap", () => {
    expect(pathOf([span(0, 0), span(10, 5), span(90, 10, 10, true)]).match(/M/g)).toHaveLength(2);
  });

  it("keeps a spike", () => {
    expect(pathOf([span(0, 0), span(50, 0, 10), span(100, 0)])).toMatch(/L50(\.0)? 0(\.0)?L/);
  });

  it("copes with a single value", () => {
    expect(pathOf([span(50, 7)])).toMatch(/^M[\d. ]+L[\d. ]+$/);
  });

  it("spaces a vacuum's decades evenly", () => {
    const [{ ticks }] = panelsOf([line("vacuum", [span(0, 9000), span(100, 200)])]);

    expect(ticks.map(({ value, y }) => [value, Math.round(y)])).toEqual([
      [100, 100],
      [1000, 50],
      [10_000, 0],
    ]);
  });

  it("labels its axis in the user's unit", () => {
    const [{ ticks }] = panelsOf([line("temperature", [span(0, 10), span(100, 93)])], IMPERIAL);

    expect(ticks.map(({ value }) => value)).toEqual([50, 100, 150, 200]);
  });

  it("makes room for a threshold", () => {
    expect(panelsOf([line("pressure", [span(0, 0)], { limits: [10] })])[0].limits).toEqual([0]);
  });

  it("has no panel for a line without readings in the range", () => {
    expect(panelsOf([line("pressure", [span(500, 1)])])).toEqual([]);
  });
});

describe("inspecting a graph", () => {
  const spans = [span(0, 1), span(20, 2), span(100, 3, 3, true)];

  it("reads the nearest value on a line", () => {
    expect(spanNear(spans, 12, 1).min).toBe(2);
  });

  it("reads nothing in a gap", () => {
    expect(spanNear(spans, 60, 5)).toBeNull();
  });

  it("keeps a zoom inside the campaign", () => {
    expect(rangeAround(95, 40, { from: 0, to: 100 })).toEqual({ from: 60, to: 100 });
  });
});
