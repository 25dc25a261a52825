import path from "node:path";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client, Pool } from "pg";

/** Short enough that a 503 reaches the app within its own 15 s. */
const TIMEOUTS = { connectionTimeoutMillis: 4000, query_timeout: 8000 };
const MIGRATION_LOCK = 410;

/** Under a lock, which ends with the connection, so that several servers can start at once. */
async function applyMigrations(connectionString: string): Promise<void> {
  const { connectionTimeoutMillis } = TIMEOUTS;
  const client = new Client({ connectionString, connectionTimeoutMillis });
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, "migrations") });
  } finally {
    await client.end();
  }
}

export async function openFeedDatabase(connectionString: string) {
  await applyMigrations(connectionString);
  const pool = new Pool({ connectionString, ...TIMEOUTS });
  // An idle connection that breaks would otherwise end the process. The pool opens new ones.
  pool.on("error", (error) => console.error(`A database connection was lost: ${error.message}`));
  return drizzle(pool);
}

export type FeedDatabase = Awaited<ReturnType<typeof openFeedDatabase>>;
