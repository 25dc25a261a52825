import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { slope } from "@/utils/statistics";

export const DECAY_WINDOW_MS = 5 * MINUTE_MS;
const LEAST_SPAN_MS = 30 * SECOND_MS;

export interface DecayMeter {
  add: (at: number, microns: number) => void;
  /** Null until 30 s of readings exist. */
  micronsPerMinute: () => number | null;
}

/** The least-squares slope of the last five minutes, from one reading in each second. */
export function createDecayMeter(): DecayMeter {
  let points: { x: number; y: number }[] = [];
  let lastSecond: number | null = null;
  let rate: number | null = null;

  return {
    add(at, microns) {
      const second = Math.floor(at / SECOND_MS);
      if (second === lastSecond) return;
      lastSecond = second;
      points = [...points.filter(({ x }) => at - x <= DECAY_WINDOW_MS), { x: at, y: microns }];
      const spanMs = at - (points[0]?.x ?? at);
      rate = spanMs >= LEAST_SPAN_MS ? slope(points) * MINUTE_MS : null;
    },
    micronsPerMinute: () => rate,
  };
}
