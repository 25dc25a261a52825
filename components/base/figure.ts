import { NO_VALUE, spoken } from "@/services/wording/format";

/** A labelled value, already worded. */
export interface Figure {
  label: string;
  value: string;
  unit?: string;
  note?: string;
}

export function spokenFigure({ label, value, unit, note }: Figure): string {
  return spoken(label, unit && value !== NO_VALUE ? `${value} ${unit}` : value, note);
}
