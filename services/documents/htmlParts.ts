import type { CheckSummary, FactGroup, Letterhead, TextTable } from "@/domain/records/document";
import { type Markup, markup } from "@/utils/markup";

import { PRINT_STYLES } from "./printStyles";

export function htmlPage(language: string, letterhead: Letterhead, body: Markup): string {
  const { companyName, logoText, title, subtitle } = letterhead;
  return markup`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <title>${title} · ${subtitle}</title>
        <style>${PRINT_STYLES}</style>
      </head>
      <body>
        <header>
          <div class="firm">
            ${logoText && markup`<div class="logo">${logoText}</div>`}
            <div>${companyName}</div>
          </div>
          <div class="heading"><h1>${title}</h1><p>${subtitle}</p></div>
        </header>
        ${body}
      </body>
    </html>`.text;
}

export function factGroupHtml({ title, facts }: FactGroup): Markup {
  const rows = facts.map(({ label, value }) => markup`<dt>${label}</dt><dd>${value}</dd>`);
  return markup`<div><h2>${title}</h2><dl>${rows}</dl></div>`;
}

export function factGroupsHtml(groups: FactGroup[]): Markup {
  return markup`<section class="groups">${groups.map(factGroupHtml)}</section>`;
}

export function tableHtml({ columns, rows }: TextTable): Markup {
  const head = columns.map((column) => markup`<th>${column}</th>`);
  const body = rows.map((row) => markup`<tr>${row.map((cell) => markup`<td>${cell}</td>`)}</tr>`);
  return markup`<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

function checkHtml({ title, when, verdict, verdictLabel, statement, facts }: CheckSummary): Markup {
  const figures = facts.map(
    ({ label, value }) => markup`<span><span class="quiet">${label}</span> <b>${value}</b></span>`,
  );
  return markup`
    <div class="check whole">
      <div class="row">
        <div><h3>${title} <span class="quiet">· ${when}</span></h3><p>${statement}</p></div>
        <span class="verdict ${verdict}">${verdictLabel}</span>
      </div>
      <div class="figures">${figures}</div>
    </div>`;
}

export function checksHtml(checks: CheckSummary[]): Markup | null {
  return checks.length > 0 ? markup`<section>${checks.map(checkHtml)}</section>` : null;
}

/** Nothing for an empty text. A long one flows on to further pages. */
export function proseHtml(title: string, text: string): Markup | null {
  return text ? markup`<section><h2>${title}</h2><p class="prose">${text}</p></section>` : null;
}
