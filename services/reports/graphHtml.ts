import { LIGHT } from "@/constants/palettes";
import type { GraphData, GraphLine } from "@/domain/graph/graphData";
import { type GraphLayout, layOutGraph, type PanelLayout } from "@/domain/graph/layout";
import { strokeOf } from "@/domain/graph/lineStyles";
import { type Markup, markup } from "@/utils/markup";

import type { Format } from "../wording/format";
import { panelTitle, tickLabel } from "../wording/labels";

const PLOT = { width: 630, height: 120 };
const MARGIN = { top: 14, right: 26, bottom: 20, left: 40 };
const VIEW_BOX = [
  -MARGIN.left,
  -MARGIN.top,
  MARGIN.left + PLOT.width + MARGIN.right,
  MARGIN.top + PLOT.height + MARGIN.bottom,
].join(" ");

function stroke(line: GraphLine, path: string): Markup {
  const { colour, dashes = "none" } = strokeOf(line.styleIndex, LIGHT.lines);
  return markup`<path d="${path}" fill="none" stroke="${colour}" stroke-dasharray="${dashes}"
    stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function axes(format: Format, { times, events }: GraphLayout, panel: PanelLayout): Markup {
  const timeLabels = format.timeLabels(times.map(({ at }) => at));
  return markup`
    ${panel.ticks.map(
      ({ y, value }) => markup`
        <path d="M0 ${y}H${PLOT.width}" stroke="${LIGHT.track}"/>
        <text x="-6" y="${y + 3}" text-anchor="end">${tickLabel(format, value)}</text>`,
    )}
    ${times.map(
      ({ x }, index) => markup`
        <text x="${x}" y="${PLOT.height + 15}" text-anchor="middle">${timeLabels[index]}</text>`,
    )}
    ${events.map(
      ({ x, label }) => markup`
        <path d="M${x} 0V${PLOT.height}" stroke="${LIGHT.quietText}" stroke-dasharray="3 3"/>
        <text x="${x}" y="-4" text-anchor="${x > PLOT.width / 2 ? "end" : "start"}">${label}</text>`,
    )}`;
}

function panelHtml(format: Format, layout: GraphLayout, panel: PanelLayout): Markup {
  const legend = panel.lines.map(
    ({ line }) => markup`
      <span><svg width="18" height="7">${stroke(line, "M1 3H17")}</svg> ${line.label}</span>`,
  );
  const limits = panel.limits.map(
    (y) =>
      markup`<path d="M0 ${y}H${PLOT.width}" stroke="${LIGHT.danger}" stroke-dasharray="6 4"/>`,
  );
  const alarms = panel.alarms.map(
    ({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="4" fill="${LIGHT.danger}" stroke="white"/>`,
  );
  return markup`
    <figure>
      <figcaption><b>${panelTitle(format, panel.quantity)}</b>${legend}</figcaption>
      <svg viewBox="${VIEW_BOX}" font-size="10" fill="${LIGHT.quietText}">
        ${axes(format, layout, panel)}
        ${limits}
        ${panel.lines.map(({ line, path }) => stroke(line, path))}
        ${alarms}
      </svg>
    </figure>`;
}

/** Vector graphs. Each panel has its own time axis, since a page may break between them. */
export function graphHtml(format: Format, data: GraphData): Markup[] {
  const layout = layOutGraph(data, format.units, PLOT);
  return layout.panels.map((panel) => panelHtml(format, layout, panel));
}
