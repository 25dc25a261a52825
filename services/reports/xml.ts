import { formatISO } from "date-fns/formatISO";
import { XMLBuilder } from "fast-xml-parser";

import { type OpenCampaign, periodOf } from "@/domain/records/campaign";

import type { ExportColumn, ExportRow, TextFormat } from "./exportTable";

/** XML 1.0 cannot hold these even escaped, and the builder would let them through. */
const NOT_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const END_TAG = "</campaign>";

/** Leaves out those without a value. */
function attributes(values: Record<string, string | number | null | undefined>) {
  const present = Object.entries(values).filter(([, value]) => (value ?? "") !== "");
  return Object.fromEntries(present.map(([name, value]) => [`@_${name}`, value]));
}

function seriesElement({ series, label, unit }: ExportColumn) {
  const { number, quantity, position, calculation, source } = series;
  const origin = { model: source?.model, serial: source?.serial, channel: source?.label };
  return attributes({
    id: number,
    label,
    quantity,
    unit: unit.symbol,
    position,
    calculation,
    ...origin,
  });
}

function campaignElement(campaign: OpenCampaign, columns: ExportColumn[]) {
  const { id, status, intervalSeconds, refrigerant, customer, equipment, operator, check } =
    campaign;
  const { from, to } = periodOf(campaign);
  return {
    ...attributes({ formatVersion: 1, id, status, start: formatISO(from), end: formatISO(to) }),
    ...attributes({
      intervalSeconds,
      refrigerant,
      atmosphereBar: campaign.atmosphereBar.toFixed(5),
    }),
    ...attributes({ check: check?.kind, verdict: check?.outcome.verdict }),
    ...(customer && {
      customer: { name: customer.name, site: customer.siteAddress, contact: customer.contact },
    }),
    ...(equipment && {
      equipment: { label: equipment.label, type: equipment.type, serial: equipment.serial },
    }),
    ...(operator && { operator: { name: operator.name, certification: operator.certificationNo } }),
    notes: campaign.notes,
    remarks: campaign.remarks,
    series: columns.map(seriesElement),
  };
}

export function xmlFormat(columns: ExportColumn[], campaign: OpenCampaign): TextFormat {
  const builder = new XMLBuilder({
    ignoreAttributes: false,
    suppressBooleanAttributes: false,
    suppressEmptyNode: true,
    format: true,
  });
  const withoutSamples = builder
    .build({
      "?xml": attributes({ version: "1.0", encoding: "UTF-8" }),
      campaign: campaignElement(campaign, columns),
    })
    .replace(NOT_XML, "");

  // Samples hold only times and numbers, so they need none of the builder's slow escaping.
  const valueTags = columns.map(({ seriesNumber }) => `<value series="${seriesNumber}">`);
  function sampleElement({ time, cells }: ExportRow): string {
    const values = cells
      .split(",")
      .map((cell, column) => cell && `${valueTags[column]}${cell}</value>`);
    return `  <sample time="${time}">${values.join("")}</sample>\n`;
  }

  return {
    head: withoutSamples.slice(0, withoutSamples.lastIndexOf(END_TAG)),
    rows: (rows) => rows.map(sampleElement).join(""),
    foot: `${END_TAG}\n`,
  };
}
