import os from "node:os";

import { Client } from "pg";

/** Without a host, the driver takes the local server, or the one that the PG variables name. */
export const SERVER_URL =
  process.env.DATABASE_URL ??
  `postgres:///postgres?user=${process.env.PGUSER ?? os.userInfo().username}`;

export async function administer(statement) {
  const client = new Client({ connectionString: SERVER_URL, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
