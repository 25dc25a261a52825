import { sqlite, toSqlConnection } from "@/adapters/sqlite";
import type { Files } from "@/ports/files";
import type { SqlConnection, Sqlite } from "@/ports/sqlite";
import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from "expo-sqlite";

import { writeWhole } from "./files";

/** In a browser, SQLite has a file system of its own. A backup passes through this file in it. */
const TRANSIT = "transit.db";

export function createBrowserSqlite(files: Files): Sqlite {
  async function openExported(uri: string): Promise<SqlConnection> {
    const transit = await openDatabaseAsync(TRANSIT);
    async function close(): Promise<void> {
      writeWhole(files, uri, await transit.serializeAsync());
      await transit.closeAsync();
    }
    return { ...toSqlConnection(transit), close };
  }

  async function openPicked(uri: string): Promise<SqlConnection> {
    const picked = await deserializeDatabaseAsync(await files.read(uri));
    async function close(): Promise<void> {
      const transit = await openDatabaseAsync(TRANSIT);
      // A file that cannot be copied has been refused already, with its reason.
      await backupDatabaseAsync({ sourceDatabase: picked, destDatabase: transit }).catch(
        () => undefined,
      );
      await transit.closeAsync();
      await picked.closeAsync();
    }
    return { ...toSqlConnection(picked), close };
  }

  return {
    pathOf: () => TRANSIT,
    openFile: (uri) => (files.sizeInBytes(uri) > 0 ? openPicked(uri) : openExported(uri)),

    async openMain() {
      const main = await sqlite.openMain();
      return {
        ...main,
        async execute(sql, parameters) {
          if (sql.startsWith("VACUUM INTO")) await deleteDatabaseAsync(TRANSIT);
          return main.execute(sql, parameters);
        },
      };
    },
  };
}
