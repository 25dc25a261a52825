import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { SqlConnection, Sqlite, SqlValue } from "@/ports/sqlite";

const DATABASE_NAME = "sightglass.db";

/** Otherwise two opens share a native handle, and collecting one closes both. */
const OPEN_OPTIONS = { useNewConnection: true };

/** Only the async calls are used: the sync ones hold up the screen. */
export function toSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    async execute(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed statement this fails too, which would hide the real error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}

function pathOf(uri: string): string {
  return decodeURIComponent(new URL(uri).pathname);
}

export const sqlite: Sqlite = {
  pathOf,
  openMain: async () => toSqlConnection(await openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS)),

  async openFile(uri) {
    const path = pathOf(uri);
    const slash = path.lastIndexOf("/");
    const [folder, name] = [path.slice(0, slash), path.slice(slash + 1)];
    return toSqlConnection(await openDatabaseAsync(name, OPEN_OPTIONS, folder));
  },
};
