import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { SqlConnection, Sqlite, SqlValue } from "@/ports/sqlite";
import { createListeners, type Unsubscribe } from "@/utils/listeners";
import { createTaskQueue } from "@/utils/taskQueue";

import { migrate } from "./migrate";
import { inTransaction } from "./transaction";

/** What query functions run on. They get it as a parameter, and never reach for the queue. */
export type Handle = SqliteRemoteDatabase;

type Queued = <Result>(work: (handle: Handle) => Promise<Result>) => Promise<Result>;

/** One connection behind one queue: otherwise a rollback would take unrelated work with it. */
export interface Database {
  /** Outside any transaction. */
  read: Queued;
  /** In a transaction, after which screens reload. */
  write: Queued;
  /** In a transaction that screens need not hear of, such as each second's samples. */
  writeQuietly: Queued;
  onChange: (listener: () => void) => Unsubscribe;
}

export function handleFor(connection: SqlConnection): Handle {
  return drizzle(
    async (sql, parameters: SqlValue[]) => ({ rows: await connection.execute(sql, parameters) }),
    undefined,
    // Drizzle reads `casing` only from its third parameter.
    { casing: "snake_case" },
  );
}

/** A big import or delete grows the write-ahead log; afterwards it shrinks back to this. */
const LOG_LIMIT_BYTES = 8 * 1024 * 1024;

async function prepare(connection: SqlConnection): Promise<void> {
  await connection.execute("PRAGMA busy_timeout = 5000");
  await migrate(connection);
  await connection.execute("PRAGMA journal_mode = WAL");
  await connection.execute(`PRAGMA journal_size_limit = ${LOG_LIMIT_BYTES}`);
  await connection.execute("PRAGMA foreign_keys = ON");
}

export async function openDatabase(sqlite: Sqlite): Promise<Database> {
  const connection = await sqlite.openMain();
  try {
    await prepare(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const handle = handleFor(connection);
  const enqueue = createTaskQueue();
  const changes = createListeners();
  const writeQuietly: Queued = (work) =>
    enqueue(() => inTransaction(connection, () => work(handle)));

  return {
    read: (work) => enqueue(async () => work(handle)),
    async write(work) {
      const result = await writeQuietly(work);
      changes.notify();
      return result;
    },
    writeQuietly,
    onChange: changes.add,
  };
}
