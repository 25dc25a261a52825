import { and, desc, eq, sql } from "drizzle-orm";

import { Problem } from "@/domain/problem";
import type { Certificate, CertificateListing } from "@/domain/records/certificate";

import type { Handle } from "../database";
import { certificateCounters, certificates } from "../schema/certificates";
import { containsWords, PAGE_SIZE, type PageFilter, searchTextOf } from "../search";

export interface CertificateFilter extends PageFilter {
  campaignId?: string;
}

/** Newest first. */
export async function listCertificates(
  handle: Handle,
  { query = "", equipmentId, campaignId, page = 0 }: CertificateFilter,
): Promise<CertificateListing[]> {
  const { id, number, result, createdAt, customerName, equipmentLabel } = certificates;
  return handle
    .select({ id, number, result, createdAt, customerName, equipmentLabel })
    .from(certificates)
    .where(
      and(
        equipmentId ? eq(certificates.equipmentId, equipmentId) : undefined,
        campaignId ? eq(certificates.campaignId, campaignId) : undefined,
        containsWords(query, certificates.searchText),
      ),
    )
    .orderBy(desc(createdAt), desc(number))
    .limit(PAGE_SIZE)
    .offset(page * PAGE_SIZE);
}

export async function findCertificate(handle: Handle, id: string): Promise<Certificate | null> {
  const [certificate] = await handle.select().from(certificates).where(eq(certificates.id, id));
  return certificate ?? null;
}

/** Counts one more certificate in that year, and returns the new count. */
export async function countCertificate(handle: Handle, year: number): Promise<number> {
  const [counter] = await handle
    .insert(certificateCounters)
    .values({ year, issued: 1 })
    .onConflictDoUpdate({
      target: certificateCounters.year,
      set: { issued: sql`${certificateCounters.issued} + 1` },
    })
    .returning();
  if (!counter) throw new Problem("recordMissing");
  return counter.issued;
}

export async function insertCertificate(handle: Handle, certificate: Certificate): Promise<void> {
  const { number, customerName, equipmentLabel } = certificate;
  const searchText = searchTextOf(number, customerName, equipmentLabel);
  await handle.insert(certificates).values({ ...certificate, searchText });
}

export async function deleteCertificate(handle: Handle, id: string): Promise<void> {
  await handle.delete(certificates).where(eq(certificates.id, id));
}
