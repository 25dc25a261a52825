import { sql } from "drizzle-orm";

import type { TimeRange } from "@/domain/graph/graphData";
import type { Campaign } from "@/domain/records/campaign";
import type { Unit } from "@/domain/units/units";

import type { Handle } from "../database";

export interface SampleColumn {
  seriesNumber: number;
  unit: Unit;
}

export interface SampleRow {
  at: number;
  /** One for each column, between commas, with a decimal point. A gap is empty. */
  cells: string;
}

/** SQLite converts and prints the numbers: it does so off the screen's thread, and far faster. */
export async function readSampleRows(
  handle: Handle,
  campaign: Campaign,
  columns: SampleColumn[],
  { from, to }: TimeRange,
): Promise<SampleRow[]> {
  if (columns.length === 0) return [];
  const cases = columns.map(({ seriesNumber, unit: { decimals, factor, offset } }) => {
    const pattern = `%.${decimals}f`;
    // A number may be bound as a float, which is slower to compare with each row's integer.
    return sql`WHEN CAST(${seriesNumber} AS INTEGER)
               THEN printf(${pattern}, value * ${factor} + ${offset})`;
  });
  const rows = await handle.values<[at: number, seriesNumbers: string, texts: string]>(sql`
    SELECT at, group_concat(series), group_concat(CASE series ${sql.join(cases, sql` `)} ELSE '' END)
    FROM samples WHERE campaign_key = ${campaign.key} AND at BETWEEN ${from} AND ${to}
    GROUP BY at ORDER BY at`);

  const everyColumn = columns.map(({ seriesNumber }) => String(seriesNumber));
  const completeRow = everyColumn.join(",");
  return rows.map(([at, seriesNumbers, texts]) => {
    if (seriesNumbers === completeRow) return { at, cells: texts };
    const [present, values] = [seriesNumbers.split(","), texts.split(",")];
    return {
      at,
      cells: everyColumn.map((number) => values[present.indexOf(number)] ?? "").join(","),
    };
  });
}
