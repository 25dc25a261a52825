import type { Verdict } from "@/domain/checks/hold";

import type { CheckSummary, Fact, FactGroup, Letterhead, Paper, TextTable } from "./document";

export const CERTIFICATE_RESULTS = ["pass", "fail", "observations"] as const;
export type CertificateResult = (typeof CERTIFICATE_RESULTS)[number];

/** Every word and figure that a certificate prints, as it stood when it was issued. */
export interface CertificateContent {
  language: string;
  paper: Paper;
  letterhead: Letterhead;
  result: Fact;
  groups: FactGroup[];
  checks: CheckSummary[];
  measurementsTitle: string;
  measurements: TextTable;
  instruments: Fact;
  remarksTitle: string;
  signatory: FactGroup;
  footnote: string;
}

export interface CertificateListing {
  id: string;
  number: string;
  result: CertificateResult;
  createdAt: number;
  customerName: string;
  equipmentLabel: string;
}

export interface Certificate extends CertificateListing {
  /** Null, as is the equipment, once that record has been deleted. */
  campaignId: string | null;
  equipmentId: string | null;
  remarks: string;
  /** Base64. */
  signaturePng: string;
  content: CertificateContent;
}

export function certificateNumber(year: number, count: number): string {
  return `${year}-${String(count).padStart(4, "0")}`;
}

/** The worst verdict decides. Without any, the choice is the technician's alone. */
export function proposedResult(verdicts: Verdict[]): CertificateResult | null {
  if (verdicts.length === 0) return null;
  if (verdicts.includes("fail")) return "fail";
  return verdicts.includes("inconclusive") ? "observations" : "pass";
}
