import type { Certificate } from "@/domain/records/certificate";
import type { TextTable } from "@/domain/records/document";
import { type Markup, markup } from "@/utils/markup";

import {
  checksHtml,
  factGroupHtml,
  factGroupsHtml,
  htmlPage,
  proseHtml,
  tableHtml,
} from "../documents/htmlParts";

const MOST_ROWS_IN_ONE_COLUMN = 5;

/** In two columns when long, which keeps a certificate to one page. */
function measurementsHtml(title: string, { columns, rows }: TextTable): Markup | null {
  if (rows.length === 0) return null;
  const half = Math.ceil(rows.length / 2);
  const parts =
    rows.length > MOST_ROWS_IN_ONE_COLUMN ? [rows.slice(0, half), rows.slice(half)] : [rows];
  const tables = parts.map((part) => markup`<div>${tableHtml({ columns, rows: part })}</div>`);
  return markup`<section><h2>${title}</h2><div class="groups">${tables}</div></section>`;
}

/** Draws only on the certificate's own row, so that nothing edited later can change it. */
export function certificateHtml({ content, result, remarks, signaturePng }: Certificate): string {
  const body = markup`
    <section class="result row">
      <span>${content.result.label}</span>
      <strong class="${result}">${content.result.value}</strong>
    </section>
    ${factGroupsHtml(content.groups)}
    ${checksHtml(content.checks)}
    ${measurementsHtml(content.measurementsTitle, content.measurements)}
    ${proseHtml(content.instruments.label, content.instruments.value)}
    ${proseHtml(content.remarksTitle, remarks)}
    <section class="whole">
      <div class="groups signed">
        ${factGroupHtml(content.signatory)}
        <div>
          <img class="signature" alt="${content.signatory.title}" src="data:image/png;base64,${signaturePng}">
        </div>
      </div>
      <footer>${content.footnote}</footer>
    </section>`;
  return htmlPage(content.language, content.letterhead, body);
}
