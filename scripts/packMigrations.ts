/** Gathers drizzle-kit's SQL files into one JSON file, which the app can import. */
import { writeFileSync } from "node:fs";

import { readMigrationFiles } from "drizzle-orm/migrator";

const migrationsFolder = "database/migrations";
const statements = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);

writeFileSync(`${migrationsFolder}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);
