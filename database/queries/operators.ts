import { eq } from "drizzle-orm";

import type { Operator } from "@/domain/records/directory";

import type { Handle } from "../database";
import { operators } from "../schema/directory";
import { containsWords, searchTextOf } from "../search";

export async function listOperators(handle: Handle, query: string): Promise<Operator[]> {
  return handle
    .select()
    .from(operators)
    .where(containsWords(query, operators.searchText))
    .orderBy(operators.searchText);
}

export async function findOperator(handle: Handle, id: string): Promise<Operator | null> {
  const [operator] = await handle.select().from(operators).where(eq(operators.id, id));
  return operator ?? null;
}

export async function findDefaultOperator(handle: Handle): Promise<Operator | null> {
  const [operator] = await handle.select().from(operators).where(eq(operators.isDefault, true));
  return operator ?? null;
}

export async function setDefaultOperator(handle: Handle, id: string | null): Promise<void> {
  await handle.update(operators).set({ isDefault: false });
  if (id) await handle.update(operators).set({ isDefault: true }).where(eq(operators.id, id));
}

export async function saveOperator(handle: Handle, operator: Operator): Promise<void> {
  const row = { ...operator, searchText: searchTextOf(operator.name, operator.certificationNo) };
  await handle.insert(operators).values(row).onConflictDoUpdate({ target: operators.id, set: row });
  if (operator.isDefault) await setDefaultOperator(handle, operator.id);
}

export async function deleteOperator(handle: Handle, id: string): Promise<void> {
  await handle.delete(operators).where(eq(operators.id, id));
}
