import type { PanelLayout } from "@/domain/graph/layout";
import { type Format, spoken } from "@/services/wording/format";
import { extent } from "@/utils/statistics";

/** A panel in words, for a screen reader. */
export function panelSummary({ t, value, valueWithUnit }: Format, panel: PanelLayout): string {
  const ranges = panel.lines.map(({ line: { label, quantity, spans } }) => {
    const min = value(quantity, extent(spans.map((span) => span.min)).min);
    const max = valueWithUnit(quantity, extent(spans.map((span) => span.max)).max);
    return `${label} ${t("common.range", { min, max })}`;
  });
  const count = panel.alarms.length;
  return spoken(t("graph.title"), ...ranges, count > 0 && t("graph.alarmMarks", { count }));
}
