import { fileURLToPath } from "node:url";

import type { SqlConnection, Sqlite, SqlValue } from "@/ports/sqlite";
import BetterSqlite from "better-sqlite3";

/** As a promise, like every call on a phone: also an error arrives as a rejection. */
function later<Result>(work: () => Result): Promise<Result> {
  return Promise.resolve().then(work);
}

function open(path: string): SqlConnection {
  const database = new BetterSqlite(path);

  function execute(sql: string, parameters: SqlValue[]): SqlValue[][] {
    const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
    if (statement.reader) return statement.raw().all(...parameters);
    statement.run(...parameters);
    return [];
  }

  return {
    execute: (sql, parameters = []) => later(() => execute(sql, parameters)),
    close: () => later(() => void database.close()),
  };
}

export function createNodeSqlite(mainPath: string): Sqlite {
  return {
    openMain: () => later(() => open(mainPath)),
    openFile: (uri) => later(() => open(fileURLToPath(uri))),
    pathOf: (uri) => fileURLToPath(uri),
  };
}
