import { and, type Column, or, type SQL, sql } from "drizzle-orm";

import { foldForSearch, queryTerms } from "@/utils/search";

export const PAGE_SIZE = 40;

export interface PageFilter {
  query?: string;
  equipmentId?: string;
  /** Counted from 0. */
  page?: number;
}

export function searchTextOf(...texts: (string | null)[]): string {
  return foldForSearch(texts.join("\n"));
}

/** Every word is in one of the columns. Unlike LIKE, `instr` gives % and _ no meaning. */
export function containsWords(query: string, ...columns: Column[]): SQL | undefined {
  const inAnyColumn = (word: string) =>
    or(...columns.map((column) => sql`instr(${column}, ${word}) > 0`));
  return and(...queryTerms(query).map(inAnyColumn));
}
