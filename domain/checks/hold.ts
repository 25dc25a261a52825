import { median } from "@/utils/statistics";

export type Verdict = "pass" | "fail" | "inconclusive";
export type Shortfall = "endedEarly" | "readingsMissing";

interface Timed {
  seconds: number;
}

const WINDOW_SECONDS = 10;
/** A median of fewer readings would let a glitch or two decide. */
const LEAST_WINDOW_POINTS = 5;

export function lastWindow<Point extends Timed>(points: Point[]): Point[] {
  const end = points.at(-1)?.seconds ?? 0;
  return points.filter(({ seconds }) => end - seconds < WINDOW_SECONDS);
}

export function medianOf<Field extends string>(window: Record<Field, number>[], field: Field) {
  return median(window.map((point) => point[field]));
}

/** Boils a point a second down to 10 s medians as they come, so a long hold is quick to judge. */
export interface Hold<Point> {
  /** Ignores a point from before or after the hold. */
  add: (point: Point) => void;
  /** The last one covers the latest 10 s, so it may overlap the one before. */
  medians: () => Point[];
  heldSeconds: () => number;
  /** What keeps the points so far from covering the hold. */
  shortfall: () => Shortfall | null;
}

export function createHold<Point extends Timed>(
  holdSeconds: number,
  medianPoint: (window: Point[]) => Point,
): Hold<Point> {
  const closed: Point[] = [];
  let open: Point[] = [];
  let latest: Point[] = [];
  let count = 0;

  const windowOf = ({ seconds }: Point) => Math.floor(seconds / WINDOW_SECONDS);
  const usableMedian = (window: Point[]) =>
    window.length >= LEAST_WINDOW_POINTS ? [medianPoint(window)] : [];
  const heldSeconds = () => latest.at(-1)?.seconds ?? 0;

  return {
    add(point) {
      if (point.seconds < 0 || point.seconds > holdSeconds) return;
      if (open[0] && windowOf(open[0]) !== windowOf(point)) {
        closed.push(...usableMedian(open));
        open = [];
      }
      open.push(point);
      latest = lastWindow([...latest, point]);
      count += 1;
    },
    medians: () => [...closed, ...usableMedian(latest)],
    heldSeconds,
    shortfall() {
      if (heldSeconds() < holdSeconds - 1) return "endedEarly";
      const expected = Math.floor(heldSeconds()) + 1;
      const lacksOverATenth = (expected - count) * 10 > expected;
      return lacksOverATenth || latest.length < LEAST_WINDOW_POINTS ? "readingsMissing" : null;
    },
  };
}
