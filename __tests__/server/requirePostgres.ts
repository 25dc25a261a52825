import { administer } from "./postgres";

/** Exits, since throwing would bury the one line that matters under a stack trace. */
export default async function requirePostgres() {
  await administer("SELECT 1").catch(({ message, code }) => {
    console.error(`PostgreSQL did not answer (${message || code}). Start it, or set DATABASE_URL.`);
    process.exit(1);
  });
}
