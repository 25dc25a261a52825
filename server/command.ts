import { existsSync } from "node:fs";

/** The innermost message: Drizzle wraps errors in one that quotes the whole query and its values. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message;
}

/** Runs a command with the database's address. Any failure is one line and a non-zero exit code. */
export function runCommand(command: (databaseUrl: string) => Promise<void>): void {
  function fail(reason: string): void {
    console.error(reason);
    process.exitCode = 1;
  }

  if (existsSync(".env")) process.loadEnvFile();
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) return fail("Set DATABASE_URL to PostgreSQL's address, as .env.example shows.");
  command(databaseUrl).catch((error: unknown) => fail(reasonOf(error)));
}
