import { sql } from "drizzle-orm";

import type { Handle } from "../database";
import { columnList, EDITABLE_COLUMNS, RECORD_TABLES, type RecordTable } from "./recordTables";

export interface Tally {
  table: RecordTable;
  added: number;
  same: number;
  different: number;
}

export interface Comparison {
  tallies: Tally[];
  /** Numbers under which the phone and the backup hold different certificates. */
  sharedNumbers: string[];
  /** The phone has no customer and no campaign yet. */
  isPhoneEmpty: boolean;
}

async function tally(handle: Handle, table: RecordTable): Promise<Tally> {
  const name = sql.identifier(table);
  const compared = ["id", ...EDITABLE_COLUMNS[table]];
  const [row] = await handle.values<[number, number, number]>(sql`
    SELECT count(*), count(ours.id),
      count(*) FILTER (WHERE (${columnList(compared, "ours")}) IS (${columnList(compared, "theirs")}))
    FROM backup.${name} AS theirs LEFT JOIN main.${name} AS ours ON ours.id = theirs.id`);
  const [total, matched, same] = row ?? [0, 0, 0];
  return { table, added: total - matched, same, different: matched - same };
}

/** Compares the attached backup with the phone's records, and changes neither. */
export async function compareWithBackup(handle: Handle): Promise<Comparison> {
  const tallies: Tally[] = [];
  for (const table of RECORD_TABLES) tallies.push(await tally(handle, table));

  const shared = await handle.values<[string]>(sql`
    SELECT DISTINCT number FROM backup.certificates
    WHERE id NOT IN (SELECT id FROM main.certificates)
      AND number IN (SELECT number FROM main.certificates)
    ORDER BY number`);
  const anyRecord = await handle.values(
    sql`SELECT 1 FROM main.customers UNION ALL SELECT 1 FROM main.campaigns LIMIT 1`,
  );
  return {
    tallies,
    sharedNumbers: shared.map(([number]) => number),
    isPhoneEmpty: anyRecord.length === 0,
  };
}
