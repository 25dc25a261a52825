import { sql } from "drizzle-orm";

import type { Handle } from "../database";
import {
  columnList,
  EDITABLE_COLUMNS,
  portableColumns,
  RECORD_TABLES,
  type RecordTable,
} from "./recordTables";
import { findDefaultOperator, setDefaultOperator } from "../queries/operators";

/** Whose version stays where a record is on both sides and differs. */
export type Preference = "phone" | "backup";

const RECORDED_TABLES = ["series", "samples", "summaries", "crossings"];
const PROGRESS_COLUMNS = ["status", "ended_at", "sample_count", "last_sample_at", "check"];

/**
 * The campaigns of which the backup holds more: new ones, and those that reached this phone
 * through a backup made while they were still recording.
 */
function fullerCampaigns(handle: Handle) {
  return handle.values<[id: string, sampleCount: number]>(sql`
    SELECT theirs.id, theirs.sample_count
    FROM backup.campaigns AS theirs LEFT JOIN main.campaigns AS ours ON ours.id = theirs.id
    WHERE ours.id IS NULL OR theirs.ended_at > ours.ended_at`);
}

async function addNewRecords(handle: Handle, table: RecordTable): Promise<void> {
  const name = sql.identifier(table);
  const columns = columnList(await portableColumns(handle, table));
  await handle.run(sql`
    INSERT INTO main.${name} (${columns})
    SELECT ${columns} FROM backup.${name}
    WHERE id NOT IN (SELECT id FROM main.${name}) ORDER BY rowid`);
}

async function takeColumns(handle: Handle, table: RecordTable, columns: string[], where = sql`1`) {
  if (columns.length === 0) return;
  const name = sql.identifier(table);
  await handle.run(sql`
    UPDATE main.${name} AS ours SET (${columnList(columns)}) = (${columnList(columns, "theirs")})
    FROM backup.${name} AS theirs WHERE ours.id = theirs.id AND ${where}`);
}

async function copyRecordedRows(
  handle: Handle,
  campaigns: [id: string, sampleCount: number][],
  onProgress: (fraction: number) => void,
): Promise<void> {
  const tables = [];
  for (const table of RECORDED_TABLES) {
    const columns = columnList(await portableColumns(handle, table));
    tables.push({ name: sql.identifier(table), columns });
  }

  const total = campaigns.reduce((sum, [, sampleCount]) => sum + sampleCount, 0);
  let copied = 0;
  for (const [id, sampleCount] of campaigns) {
    for (const { name, columns } of tables) {
      await handle.run(sql`
        INSERT OR REPLACE INTO main.${name} (campaign_key, ${columns})
        SELECT (SELECT key FROM main.campaigns WHERE id = ${id}), ${columns} FROM backup.${name}
        WHERE campaign_key = (SELECT key FROM backup.campaigns WHERE id = ${id})`);
    }
    copied += sampleCount;
    onProgress(copied / Math.max(total, 1));
  }
}

/** A link that a deletion emptied comes back with its record. Run it before that is added. */
async function restoreLinks(handle: Handle): Promise<void> {
  await handle.run(sql`PRAGMA defer_foreign_keys = ON`);
  const sameOwner = sql`ours.customer_id = theirs.customer_id`;
  const links = [
    ["campaigns", "customer_id", "customers", sql`1`],
    ["campaigns", "equipment_id", "equipment", sameOwner],
    ["campaigns", "operator_id", "operators", sql`1`],
    ["certificates", "campaign_id", "campaigns", sql`1`],
    ["certificates", "equipment_id", "equipment", sql`1`],
  ] as const;
  for (const [table, link, target, condition] of links) {
    const isReturning = sql`${columnList([link], "ours")} IS NULL AND ${condition}
      AND ${columnList([link], "theirs")} NOT IN (SELECT id FROM main.${sql.identifier(target)})`;
    await takeColumns(handle, table, [link], isReturning);
  }
}

async function raiseCounters(handle: Handle): Promise<void> {
  await handle.run(sql`
    INSERT INTO main.certificate_counters (year, issued)
    SELECT year, issued FROM backup.certificate_counters WHERE true
    ON CONFLICT DO UPDATE SET issued = max(issued, excluded.issued)`);
}

/** Adds the attached backup to the phone's records and deletes nothing. Run it in a transaction. */
export async function mergeBackup(
  handle: Handle,
  preference: Preference,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const campaigns = await fullerCampaigns(handle);
  const ourDefault = (await findDefaultOperator(handle))?.id;
  const [[theirDefault] = []] = await handle.values<[string]>(
    sql`SELECT id FROM backup.operators WHERE is_default`,
  );

  await restoreLinks(handle);
  for (const table of RECORD_TABLES) {
    await addNewRecords(handle, table);
    if (preference === "backup") await takeColumns(handle, table, EDITABLE_COLUMNS[table]);
  }
  await takeColumns(handle, "campaigns", PROGRESS_COLUMNS, sql`theirs.ended_at > ours.ended_at`);
  await copyRecordedRows(handle, campaigns, onProgress);
  await raiseCounters(handle);

  const preferred = preference === "backup" ? theirDefault : ourDefault;
  await setDefaultOperator(handle, preferred ?? ourDefault ?? theirDefault ?? null);
}
