import type { SeriesQuantity } from "@/domain/measurement/quantity";

export interface TimeRange {
  from: number;
  to: number;
}

/** Readings too close together to draw one by one. Keeping both extremes keeps every spike. */
export interface Span extends TimeRange {
  min: number;
  max: number;
  /** Whether readings are missing between the span before and this one. */
  afterGap: boolean;
}

export interface GraphLine {
  key: string;
  label: string;
  quantity: SeriesQuantity;
  /** Which of the graph's colours and dash patterns it takes. */
  styleIndex: number;
  /** Oldest first. */
  spans: Span[];
  limits: number[];
  /** Where it went into alarm. A mark without a value sits at the top of the panel. */
  alarms: { at: number; value: number | null }[];
}

/** Everything that the live graph, a saved graph or a printed one draws, in stored units. */
export interface GraphData {
  range: TimeRange;
  lines: GraphLine[];
  /** Moments that concern every line, such as a pump being isolated. */
  events: { at: number; label: string }[];
}
