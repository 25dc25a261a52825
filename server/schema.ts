import { customType, index, pgTable, primaryKey, text, timestamp } from "drizzle-orm/pg-core";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const packages = pgTable(
  "packages",
  {
    model: text("model").notNull(),
    version: text("version").notNull(),
    checksum: text("checksum").notNull(),
    bytes: bytea("bytes").notNull(),
    publishedAt: timestamp("published_at", { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.model, table.version] }),
    index("packages_by_checksum").on(table.checksum),
  ],
);
