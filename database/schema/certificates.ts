import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { CertificateContent, CertificateResult } from "@/domain/records/certificate";

import { campaigns } from "./campaigns";
import { equipment } from "./directory";

export const certificates = sqliteTable(
  "certificates",
  {
    id: text().primaryKey(),
    /** Not unique: two phones may have issued one number before a backup joined them. */
    number: text().notNull(),
    campaignId: text().references(() => campaigns.id, { onDelete: "set null" }),
    equipmentId: text().references(() => equipment.id, { onDelete: "set null" }),
    result: text().$type<CertificateResult>().notNull(),
    createdAt: integer().notNull(),
    customerName: text().notNull(),
    equipmentLabel: text().notNull(),
    searchText: text().notNull(),
    remarks: text().notNull(),
    content: text({ mode: "json" }).$type<CertificateContent>().notNull(),
    signaturePng: text().notNull(),
  },
  (table) => [
    index("certificates_by_date").on(table.createdAt),
    index("certificates_by_campaign").on(table.campaignId),
    index("certificates_by_equipment").on(table.equipmentId),
  ],
);

export const certificateCounters = sqliteTable("certificate_counters", {
  year: integer().primaryKey(),
  issued: integer().notNull(),
});
