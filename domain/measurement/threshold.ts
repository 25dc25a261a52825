/** "instrument" is the frame's alarm bit alone, which names no side. */
export type Alarm = "low" | "high" | "instrument";

export interface AlarmThreshold {
  low: number | null;
  high: number | null;
  enabled: boolean;
}

export const NO_THRESHOLD: AlarmThreshold = { low: null, high: null, enabled: false };

/** The moment a channel went into alarm. */
export interface AlarmCrossing {
  at: number;
  alarm: Alarm;
  /** Null when the reading was faulty or out of range. */
  value: number | null;
  /** The threshold that was crossed, unless only the instrument knows it. */
  threshold: number | null;
}

export function activeLimits({ low, high, enabled }: AlarmThreshold): number[] {
  return enabled ? [low, high].filter((limit) => limit !== null) : [];
}
