import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Capability, InstrumentKind } from "@/domain/instruments/instrument";
import type { Position } from "@/domain/measurement/position";
import type { ChannelQuantity } from "@/domain/measurement/quantity";
import type { AlarmThreshold } from "@/domain/measurement/threshold";

export const instruments = sqliteTable("instruments", {
  id: text().primaryKey(),
  bleId: text().notNull(),
  model: text().notNull(),
  serial: text().notNull(),
  kind: text().$type<InstrumentKind>().notNull(),
  firmware: text().notNull(),
  capabilities: text({ mode: "json" }).$type<Capability[]>().notNull(),
  locked: integer({ mode: "boolean" }).notNull(),
  lastSeen: integer().notNull(),
  usedLastTime: integer({ mode: "boolean" }).notNull(),
});

export const channels = sqliteTable("channels", {
  id: text().primaryKey(),
  instrumentId: text()
    .notNull()
    .references(() => instruments.id, { onDelete: "cascade" }),
  index: integer().notNull(),
  label: text().notNull(),
  quantity: text().$type<ChannelQuantity>().notNull(),
  rangeMin: real().notNull(),
  rangeMax: real().notNull(),
  position: text().$type<Position>(),
  positionChosenAt: integer(),
  threshold: text({ mode: "json" }).$type<AlarmThreshold>().notNull(),
});
