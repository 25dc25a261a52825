import { Problem } from "@/domain/problem";
import type { SqlConnection } from "@/ports/sqlite";

import migrations from "./migrations/statements.json";
import { inTransaction } from "./transaction";

/** "SGLS", in the file's header: it tells our databases from any other SQLite file. */
export const APPLICATION_ID = 0x53474c53;
const FORMAT_VERSION = migrations.length;

export async function readPragma(connection: SqlConnection, name: string) {
  const [row] = await connection.execute(`PRAGMA ${name}`);
  return row?.[0];
}

/** `user_version` counts the migrations that a file has had, and so is its format version. */
export async function migrate(connection: SqlConnection): Promise<void> {
  const version = Number(await readPragma(connection, "user_version"));
  if (version > FORMAT_VERSION) throw new Problem("newerFormat");
  if (version === FORMAT_VERSION) return;

  // Rebuilding a table drops it first, which with foreign keys on would delete its dependants.
  await connection.execute("PRAGMA foreign_keys = OFF");
  await inTransaction(connection, async () => {
    for (const statement of migrations.slice(version).flat()) await connection.execute(statement);
    await connection.execute(`PRAGMA application_id = ${APPLICATION_ID}`);
    await connection.execute(`PRAGMA user_version = ${FORMAT_VERSION}`);
  });
}
