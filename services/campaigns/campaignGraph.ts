import type { Traces } from "@/database/queries/graph";
import type { GraphData, TimeRange } from "@/domain/graph/graphData";
import type { OpenCampaign } from "@/domain/records/campaign";

import type { Format } from "../wording/format";
import { graphLineOf } from "../wording/labels";

/** For the saved graph and the printed one. `keys` says which series to draw. */
export function campaignGraph(
  format: Format,
  { series, check }: OpenCampaign,
  { traces, range, keys }: { traces: Traces; range: TimeRange; keys: string[] },
): GraphData {
  const lines = series
    .filter(({ key }) => keys.includes(key))
    .map((one) => {
      const line = { ...graphLineOf(format, one, series), ...traces[one.number] };
      const isJudged = check?.kind === "evacuation" && check.seriesKeys.includes(one.key);
      const limits = isJudged ? [check.criteria.limitMicrons] : line.limits;
      return { ...line, key: String(one.number), limits };
    });

  if (!check?.holdStartedAt) return { range, lines, events: [] };
  const label = format.t(
    check.kind === "evacuation" ? "checks.pumpIsolated" : "checks.holdStarted",
  );
  return { range, lines, events: [{ at: check.holdStartedAt, label }] };
}
