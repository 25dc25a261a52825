import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { MeteringDevice } from "@/domain/records/directory";
import type { RefrigerantName } from "@/domain/refrigerants/refrigerant";

/* Each `searchText` is the row's words without case or accents, which SQLite cannot fold itself. */

export const customers = sqliteTable("customers", {
  id: text().primaryKey(),
  name: text().notNull(),
  siteAddress: text().notNull(),
  contact: text().notNull(),
  createdAt: integer().notNull(),
  searchText: text().notNull(),
});

export const operators = sqliteTable("operators", {
  id: text().primaryKey(),
  name: text().notNull(),
  certificationNo: text().notNull(),
  isDefault: integer({ mode: "boolean" }).notNull(),
  searchText: text().notNull(),
});

export const equipment = sqliteTable(
  "equipment",
  {
    id: text().primaryKey(),
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: "cascade" }),
    label: text().notNull(),
    type: text().notNull(),
    refrigerant: text().$type<RefrigerantName>(),
    serial: text().notNull(),
    chargeKg: real(),
    meteringDevice: text().$type<MeteringDevice>(),
    nameplateSubcoolingK: real(),
    searchText: text().notNull(),
  },
  (table) => [index("equipment_by_customer").on(table.customerId)],
);
