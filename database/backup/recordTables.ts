import { sql } from "drizzle-orm";

import type { Handle } from "../database";

/** The tables whose rows are matched by id, each after those that it refers to. */
export const RECORD_TABLES = [
  "customers",
  "operators",
  "equipment",
  "campaigns",
  "certificates",
  "instruments",
  "channels",
] as const;
export type RecordTable = (typeof RECORD_TABLES)[number];

/** What a user can change, and so what can differ between two copies of one record. */
export const EDITABLE_COLUMNS: Record<RecordTable, string[]> = {
  customers: ["name", "site_address", "contact", "search_text"],
  operators: ["name", "certification_no", "search_text"],
  equipment: [
    "customer_id",
    "label",
    "type",
    "refrigerant",
    "serial",
    "charge_kg",
    "metering_device",
    "nameplate_subcooling_k",
    "search_text",
  ],
  campaigns: ["customer_id", "equipment_id", "operator_id", "notes", "remarks", "search_text"],
  certificates: [],
  instruments: [],
  channels: ["position", "position_chosen_at", "threshold"],
};

/** Such as `theirs."name", theirs."contact"`. */
export function columnList(columns: string[], alias?: "ours" | "theirs") {
  const prefix = alias ? `${alias}.` : "";
  return sql.raw(columns.map((column) => `${prefix}"${column}"`).join(", "));
}

/** As the phone's own database has them, without the integer keys that differ between phones. */
export async function portableColumns(handle: Handle, table: string): Promise<string[]> {
  const rows = await handle.values<[string]>(sql`
    SELECT name FROM pragma_table_info(${table}, 'main')`);
  const localKey = table === "campaigns" ? "key" : "campaign_key";
  return rows.map(([name]) => name).filter((name) => name !== localKey);
}
