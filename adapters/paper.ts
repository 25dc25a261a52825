import type { Paper } from "@/domain/records/document";

export const MARGIN_POINTS = 38;

export const PAPER_POINTS: Record<Paper, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export function withPageRule(html: string, paper: Paper): string {
  const rule = `<style>@page { size: ${paper}; margin: ${MARGIN_POINTS}pt; }</style>`;
  return html.replace("</head>", `${rule}</head>`);
}
