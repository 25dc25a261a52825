import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Check } from "@/domain/checks/check";
import type { Position } from "@/domain/measurement/position";
import type { SeriesQuantity } from "@/domain/measurement/quantity";
import type { Calculation, SeriesSource } from "@/domain/measurement/series";
import type { Alarm } from "@/domain/measurement/threshold";
import type { CampaignStatus } from "@/domain/records/campaign";
import type { RefrigerantName } from "@/domain/refrigerants/refrigerant";

import { customers, equipment, operators } from "./directory";

export const campaigns = sqliteTable(
  "campaigns",
  {
    key: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    customerId: text().references(() => customers.id, { onDelete: "set null" }),
    equipmentId: text().references(() => equipment.id, { onDelete: "set null" }),
    operatorId: text().references(() => operators.id, { onDelete: "set null" }),
    status: text().$type<CampaignStatus>().notNull(),
    startedAt: integer().notNull(),
    endedAt: integer(),
    intervalSeconds: integer().notNull(),
    refrigerant: text().$type<RefrigerantName>(),
    atmosphereBar: real().notNull(),
    sampleCount: integer().notNull().default(0),
    lastSampleAt: integer(),
    check: text({ mode: "json" }).$type<Check>(),
    notes: text().notNull().default(""),
    remarks: text().notNull().default(""),
    searchText: text().notNull().default(""),
  },
  (table) => [
    index("campaigns_by_start").on(table.startedAt),
    index("campaigns_by_status").on(table.status),
    index("campaigns_by_customer").on(table.customerId),
    index("campaigns_by_equipment").on(table.equipmentId),
  ],
);

const campaignKey = () =>
  integer()
    .notNull()
    .references(() => campaigns.key, { onDelete: "cascade" });

export const series = sqliteTable(
  "series",
  {
    campaignKey: campaignKey(),
    number: integer().notNull(),
    key: text().notNull(),
    quantity: text().$type<SeriesQuantity>().notNull(),
    calculation: text().$type<Calculation>(),
    position: text().$type<Position>(),
    source: text({ mode: "json" }).$type<SeriesSource>(),
    limits: text({ mode: "json" }).$type<number[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.campaignKey, table.number] })],
);

/** WITHOUT ROWID, as is `summaries`. Drizzle cannot say so: the migration does. */
export const samples = sqliteTable(
  "samples",
  {
    campaignKey: campaignKey(),
    at: integer().notNull(),
    series: integer().notNull(),
    value: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.campaignKey, table.at, table.series] })],
);

/** A row for each series in each block of slots, so that opening a long campaign reads no sample. */
export const summaries = sqliteTable(
  "summaries",
  {
    campaignKey: campaignKey(),
    blockStart: integer().notNull(),
    series: integer().notNull(),
    firstAt: integer().notNull(),
    lastAt: integer().notNull(),
    min: real().notNull(),
    max: real().notNull(),
    sum: real().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.campaignKey, table.blockStart, table.series] })],
);

export const crossings = sqliteTable(
  "crossings",
  {
    campaignKey: campaignKey(),
    at: integer().notNull(),
    series: integer().notNull(),
    alarm: text().$type<Alarm>().notNull(),
    value: real(),
    threshold: real(),
  },
  (table) => [primaryKey({ columns: [table.campaignKey, table.at, table.series] })],
);
