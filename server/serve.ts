import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { runCommand } from "./command";
import { openFeedDatabase } from "./database";
import { createFeedApp } from "./feedApp";

const DEFAULT_PORT = 3000;
/** How long a download in progress may hold up a shutdown. */
const SHUTDOWN_GRACE_MS = 8000;

runCommand(async (databaseUrl) => {
  const database = await openFeedDatabase(databaseUrl);
  try {
    const server = createServer(createFeedApp(database, process.env.PUBLIC_URL));
    const stopRequest = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
    await once(server.listen(Number(process.env.PORT || DEFAULT_PORT)), "listening");
    console.log(`The firmware feed is listening on port ${(server.address() as AddressInfo).port}`);

    await stopRequest;
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    await once(server.close(), "close");
  } finally {
    await database.$client.end();
  }
});
