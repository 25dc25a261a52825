import type { Series } from "@/domain/measurement/series";

/**
 * Each series's place among those that share its panel, which picks its colour. Low and high side
 * always take the first two, blue and red, as on a manifold.
 */
export function styleIndexOf(series: Series, all: Series[]): number {
  const panel = all.filter(({ quantity }) => quantity === series.quantity);
  if (series.quantity !== "pressure") return panel.indexOf(series);
  const lowSide = panel.find(({ position }) => position === "lowSide");
  const highSide = panel.find(({ position }) => position === "highSide");
  const others = panel.filter((other) => other !== lowSide && other !== highSide);
  return [lowSide, highSide, ...others].indexOf(series);
}

const DASH_PATTERNS = [undefined, "1 5", "9 5 1 5"];

/** Once the colours run out, they repeat with another dash pattern. */
export function strokeOf(styleIndex: number, colours: readonly string[]) {
  const round = Math.floor(styleIndex / colours.length);
  return {
    colour: colours[styleIndex % colours.length],
    dashes: DASH_PATTERNS[round % DASH_PATTERNS.length],
  };
}
