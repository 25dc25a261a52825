import { readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { runCommand } from "./command";
import { openFeedDatabase } from "./database";
import { publishPackage } from "./packages";

const USAGE = "Usage: npm run firmware:publish -- --model MODEL --version 1.2.3 --file PACKAGE";

runCommand(async (databaseUrl) => {
  const text = { type: "string" } as const;
  const { model, version, file } = parseArgs({
    options: { model: text, version: text, file: text },
  }).values;
  if (!model || !version || !file) throw new Error(USAGE);

  // npm runs scripts from the project's root, and says here where it was called from.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? ".", file));
  const database = await openFeedDatabase(databaseUrl);
  try {
    console.log(await publishPackage(database, { model, version, bytes }));
  } finally {
    await database.$client.end();
  }
});
