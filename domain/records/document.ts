import type { Verdict } from "@/domain/checks/hold";

/* The parts of a report or certificate, already worded. Screens and PDFs both draw from these. */

export interface Fact {
  label: string;
  value: string;
}

export interface FactGroup {
  title: string;
  facts: Fact[];
}

export interface TextTable {
  columns: string[];
  rows: string[][];
}

export interface CheckSummary extends FactGroup {
  verdict: Verdict;
  verdictLabel: string;
  when: string;
  statement: string;
}

export interface Letterhead {
  companyName: string;
  logoText: string;
  title: string;
  subtitle: string;
}

export type Paper = "A4" | "Letter";
