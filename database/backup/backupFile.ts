import { sql } from "drizzle-orm";

import { Problem, problemCodeOf } from "@/domain/problem";
import type { SqlConnection } from "@/ports/sqlite";

import { type Database, type Handle, handleFor } from "../database";
import { APPLICATION_ID, migrate, readPragma } from "../migrate";
import { interruptOpenCampaigns } from "../queries/recording";

/** What a backup holds beside the database's own tables. */
export interface BackupInfo {
  createdAt: number;
  settingsJson: string;
}

export async function usedBytes(handle: Handle): Promise<number> {
  const [row] = await handle.values<[number]>(sql`
    SELECT (page_count - freelist_count) * page_size
    FROM pragma_page_count, pragma_freelist_count, pragma_page_size`);
  return row?.[0] ?? 0;
}

export async function copyDatabase(handle: Handle, toPath: string): Promise<void> {
  await handle.run(sql`VACUUM INTO ${toPath}`);
}

export async function writeBackupInfo(copy: SqlConnection, info: BackupInfo): Promise<void> {
  await copy.execute(
    "CREATE TABLE backup_info (created_at INTEGER NOT NULL, settings TEXT NOT NULL)",
  );
  await copy.execute("INSERT INTO backup_info VALUES (?, ?)", [info.createdAt, info.settingsJson]);
}

async function isWhole(copy: SqlConnection, fileBytes: number): Promise<boolean> {
  const pages = Number(await readPragma(copy, "page_count"));
  const pageBytes = Number(await readPragma(copy, "page_size"));
  // SQLite reads the missing end of a last page as zeros, and finds nothing wrong.
  return fileBytes >= pages * pageBytes && (await readPragma(copy, "quick_check(1)")) === "ok";
}

async function checkAndMigrate(copy: SqlConnection, fileBytes: number): Promise<BackupInfo> {
  if ((await readPragma(copy, "application_id")) !== APPLICATION_ID) {
    throw new Problem("backupForeign");
  }
  if (!(await isWhole(copy, fileBytes))) throw new Problem("backupDamaged");
  await migrate(copy);
  await interruptOpenCampaigns(handleFor(copy));

  const [info] = await copy.execute("SELECT created_at, settings FROM backup_info");
  if (!info) throw new Problem("backupDamaged");
  return { createdAt: Number(info[0]), settingsJson: String(info[1]) };
}

/** Makes our own copy of a chosen file ready to merge, or throws the reason why it cannot be. */
export async function prepareBackup(copy: SqlConnection, fileBytes: number): Promise<BackupInfo> {
  try {
    return await checkAndMigrate(copy, fileBytes);
  } catch (cause) {
    if (problemCodeOf(cause) !== "unexpected") throw cause;
    const isSqlite = !String(cause).includes("not a database");
    throw new Problem(isSqlite ? "backupDamaged" : "backupForeign", { cause });
  }
}

/** Runs `work` with the file attached under the name `backup`. */
export async function withBackupAttached<Result>(
  database: Database,
  path: string,
  work: () => Promise<Result>,
): Promise<Result> {
  await database.read((handle) => handle.run(sql`ATTACH ${path} AS backup`));
  try {
    return await work();
  } finally {
    await database.read((handle) => handle.run(sql`DETACH backup`));
  }
}
