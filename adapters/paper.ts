import type { Paper } from "@/domain/records/document";

export const MARGIN_POINTS = 38;

export const PAPER_POINTS: Record<Paper, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

const CSS_PIXELS_PER_POINT = 96 / 72;

function withStyle(html: string, rule: string): string {
  return html.replace("</head>", `<style>${rule}</style></head>`);
}

export function withPageRule(html: string, paper: Paper): string {
  return withStyle(html, `@page { size: ${paper}; margin: ${MARGIN_POINTS}pt; }`);
}

/**
 * WebKit prints 90 CSS pixels to the inch instead of 96, so a full page would spill onto a second.
 * It shrinks a wider body to fit, which restores the true scale.
 */
export function withTrueScale(html: string, paper: Paper): string {
  const printablePoints = PAPER_POINTS[paper].width - 2 * MARGIN_POINTS;
  const pixels = Math.round(printablePoints * CSS_PIXELS_PER_POINT);
  return withStyle(html, `body { min-width: ${pixels}px; }`);
}
