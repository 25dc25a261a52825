import { count, eq, getTableColumns } from "drizzle-orm";

import type { Customer } from "@/domain/records/directory";

import type { Handle } from "../database";
import { campaigns } from "../schema/campaigns";
import { customers, equipment } from "../schema/directory";
import { containsWords, searchTextOf } from "../search";

export async function listCustomers(handle: Handle, query: string) {
  return handle
    .select({ ...getTableColumns(customers), equipmentCount: count(equipment.id) })
    .from(customers)
    .leftJoin(equipment, eq(equipment.customerId, customers.id))
    .where(containsWords(query, customers.searchText))
    .groupBy(customers.id)
    .orderBy(customers.searchText);
}

export async function findCustomer(handle: Handle, id: string): Promise<Customer | null> {
  const [customer] = await handle.select().from(customers).where(eq(customers.id, id));
  return customer ?? null;
}

export async function saveCustomer(handle: Handle, customer: Customer): Promise<void> {
  const { name, siteAddress, contact } = customer;
  const set = { name, siteAddress, contact, searchText: searchTextOf(name, siteAddress, contact) };
  await handle
    .insert(customers)
    .values({ ...customer, ...set })
    .onConflictDoUpdate({ target: customers.id, set });
}

export async function campaignIdsOfCustomer(handle: Handle, id: string): Promise<string[]> {
  const rows = await handle
    .select({ id: campaigns.id })
    .from(campaigns)
    .where(eq(campaigns.customerId, id));
  return rows.map((row) => row.id);
}

export async function deleteCampaignsOfCustomer(handle: Handle, id: string): Promise<void> {
  await handle.delete(campaigns).where(eq(campaigns.customerId, id));
}

/** Its equipment goes too, and its campaigns are unlinked. */
export async function deleteCustomer(handle: Handle, id: string): Promise<void> {
  await handle.delete(customers).where(eq(customers.id, id));
}
