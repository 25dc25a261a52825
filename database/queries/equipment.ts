import { and, eq, getTableColumns } from "drizzle-orm";

import type { Equipment } from "@/domain/records/directory";

import type { Handle } from "../database";
import { campaigns } from "../schema/campaigns";
import { customers, equipment } from "../schema/directory";
import { containsWords, searchTextOf } from "../search";

export interface EquipmentFilter {
  query?: string;
  customerId?: string;
}

export interface OwnedEquipment extends Equipment {
  customerName: string;
}

function selectWithOwner(handle: Handle) {
  return handle
    .select({ ...getTableColumns(equipment), customerName: customers.name })
    .from(equipment)
    .innerJoin(customers, eq(customers.id, equipment.customerId));
}

export async function listEquipment(
  handle: Handle,
  { query = "", customerId }: EquipmentFilter,
): Promise<OwnedEquipment[]> {
  const ofCustomer = customerId ? eq(equipment.customerId, customerId) : undefined;
  return selectWithOwner(handle)
    .where(and(ofCustomer, containsWords(query, equipment.searchText, customers.searchText)))
    .orderBy(equipment.searchText);
}

export async function findEquipment(handle: Handle, id: string): Promise<OwnedEquipment | null> {
  const [found] = await selectWithOwner(handle).where(eq(equipment.id, id));
  return found ?? null;
}

export async function saveEquipment(handle: Handle, unit: Equipment): Promise<void> {
  const { label, type, serial, refrigerant } = unit;
  const unhyphenated = refrigerant?.replace("-", "") ?? null;
  const row = { ...unit, searchText: searchTextOf(label, type, serial, refrigerant, unhyphenated) };
  await handle.insert(equipment).values(row).onConflictDoUpdate({ target: equipment.id, set: row });
  // Its history follows a unit to another owner.
  await handle
    .update(campaigns)
    .set({ customerId: unit.customerId })
    .where(eq(campaigns.equipmentId, unit.id));
}

export async function deleteEquipment(handle: Handle, id: string): Promise<void> {
  await handle.delete(equipment).where(eq(equipment.id, id));
}
