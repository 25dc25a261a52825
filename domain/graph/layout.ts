import type { SeriesQuantity } from "@/domain/measurement/quantity";
import type { Unit } from "@/domain/units/units";
import { extent } from "@/utils/statistics";

import { linearAxis, timeTicks, vacuumAxis, type ValueAxis } from "./axes";
import type { GraphData, GraphLine, Span, TimeRange } from "./graphData";

/** The plot area of one panel, without its axis labels. */
export interface PlotSize {
  width: number;
  height: number;
}

export interface PanelLayout {
  quantity: SeriesQuantity;
  ticks: ValueAxis["ticks"];
  lines: { line: GraphLine; path: string }[];
  limits: number[];
  alarms: { x: number; y: number }[];
}

/** Coordinates count from the top left of a panel's plot area. */
export interface GraphLayout {
  panels: PanelLayout[];
  times: { x: number; at: number }[];
  events: { x: number; at: number; label: string }[];
}

const PANEL_ORDER: SeriesQuantity[] = [
  "pressure",
  "temperature",
  "temperatureDifference",
  "humidity",
  "vacuum",
  "vacuumRate",
];

/** Steps smaller than this many pixels cannot be seen. */
const VISIBLE_STEP = 0.5;

/** By tenths of a pixel, of which a plot has only a few thousand. */
const coordinateTexts: string[] = [];

/** Prints each coordinate once: `toFixed` is slow, and every redraw needs the same ones. */
function coordinate(pixels: number): string {
  const tenths = Math.round(pixels * 10);
  return (coordinateTexts[tenths] ??= (tenths / 10).toFixed(1));
}

/** An SVG path through each span's extremes. Level stretches become one stroke. */
function pathOf(spans: Span[], xOf: (at: number) => number, yOf: ValueAxis["yOf"]): string {
  const point = (at: number, y: number) => `${coordinate(xOf(at))} ${coordinate(y)}`;
  let path = "";
  let penY = 0;
  let levelUntil: number | null = null;

  for (const span of spans) {
    const top = yOf(span.max);
    const bottom = yOf(span.min);
    const continues = path !== "" && !span.afterGap;
    if (continues && penY - top < VISIBLE_STEP && bottom - penY < VISIBLE_STEP) {
      levelUntil = span.to;
      continue;
    }
    if (levelUntil !== null) path += `L${point(levelUntil, penY)}`;
    levelUntil = null;

    // The nearer extreme first. A lone reading is a stroke of no length, which draws as a dot.
    const fromAbove = penY < (top + bottom) / 2;
    penY = fromAbove ? bottom : top;
    path += `${continues ? "L" : "M"}${point(span.from, fromAbove ? top : bottom)}`;
    path += `L${point(span.to, penY)}`;
  }
  return levelUntil === null ? path : `${path}L${point(levelUntil, penY)}`;
}

function within({ from, to }: TimeRange, line: GraphLine): GraphLine {
  return {
    ...line,
    spans: line.spans.filter((span) => span.to >= from && span.from <= to),
    alarms: line.alarms.filter(({ at }) => at >= from && at <= to),
  };
}

function valueExtent(lines: GraphLine[]): { min: number; max: number } {
  const marked = lines.flatMap((line) => [
    ...line.limits,
    ...line.alarms.map(({ value }) => value),
  ]);
  let { min, max } = extent(marked.filter((value) => value !== null));
  for (const line of lines) {
    for (const span of line.spans) {
      if (span.min < min) min = span.min;
      if (span.max > max) max = span.max;
    }
  }
  return { min, max };
}

/** One panel for each quantity that has readings in the range, on a shared time axis. */
export function layOutGraph(
  { range, lines, events }: GraphData,
  units: Record<SeriesQuantity, Unit>,
  { width, height }: PlotSize,
): GraphLayout {
  const durationMs = Math.max(range.to - range.from, 1);
  const xOf = (at: number) => Math.min(Math.max((at - range.from) / durationMs, 0), 1) * width;
  const drawn = lines.map((line) => within(range, line)).filter((line) => line.spans.length > 0);

  function panelsOf(quantity: SeriesQuantity): PanelLayout[] {
    const own = drawn.filter((line) => line.quantity === quantity);
    if (own.length === 0) return [];
    const { yOf, ticks } =
      quantity === "vacuum"
        ? vacuumAxis(valueExtent(own), units.vacuum, height)
        : linearAxis(valueExtent(own), quantity, units[quantity], height);
    const alarms = own.flatMap((line) => line.alarms);
    return [
      {
        quantity,
        ticks,
        lines: own.map((line) => ({ line, path: pathOf(line.spans, xOf, yOf) })),
        limits: [...new Set(own.flatMap((line) => line.limits))].map(yOf),
        alarms: alarms.map(({ at, value }) => ({ x: xOf(at), y: value === null ? 0 : yOf(value) })),
      },
    ];
  }

  return {
    panels: PANEL_ORDER.flatMap(panelsOf),
    times: timeTicks(range, width).map((at) => ({ at, x: xOf(at) })),
    events: events
      .filter(({ at }) => at >= range.from && at <= range.to)
      .map((event) => ({ ...event, x: xOf(event.at) })),
  };
}
