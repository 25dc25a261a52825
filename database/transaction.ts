import type { SqlConnection } from "@/ports/sqlite";

export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute("BEGIN");
  try {
    const result = await work();
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and saying so would hide the real error.
    await connection.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
