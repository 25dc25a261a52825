import type { Traces } from "@/database/queries/graph";
import type { AlarmCrossing } from "@/domain/measurement/threshold";
import { type OpenCampaign, periodOf } from "@/domain/records/campaign";
import type { Letterhead } from "@/domain/records/document";
import { type Markup, markup } from "@/utils/markup";

import { graphHtml } from "./graphHtml";
import { campaignGraph } from "../campaigns/campaignGraph";
import {
  customerFacts,
  equipmentFacts,
  groupsOf,
  instrumentFacts,
  operatorFacts,
  periodFacts,
  refrigerantOf,
  statisticsTable,
} from "../documents/campaignFacts";
import { checkSummary } from "../documents/checkSummary";
import { checksHtml, factGroupsHtml, htmlPage, proseHtml, tableHtml } from "../documents/htmlParts";
import type { Format } from "../wording/format";
import { seriesLabel } from "../wording/labels";

/** More would let a month's campaign run to hundreds of pages. The graphs mark the rest. */
export const MOST_ALARM_ROWS = 25;

interface Evidence {
  traces: Traces;
  crossings: (AlarmCrossing & { series: number })[];
}

function alarmsHtml(format: Format, campaign: OpenCampaign, { crossings }: Evidence): Markup {
  const { t } = format;
  if (crossings.length === 0) return markup`<p>${t("documents.noAlarms")}</p>`;

  const rows = crossings.flatMap(({ series: number, at, alarm, value, threshold }) => {
    const series = campaign.series.find((candidate) => candidate.number === number);
    if (!series) return [];
    const figures = [value, threshold].map((figure) =>
      format.valueWithUnit(series.quantity, figure),
    );
    const label = seriesLabel(format, series, campaign.series);
    return [[label, format.moment(at), t(`alarms.sides.${alarm}`), ...figures]];
  });
  const columns = (["channel", "time", "alarm", "reading", "threshold"] as const).map((column) =>
    t(`documents.${column}`),
  );
  const count = campaign.alarmCount - crossings.length;
  return markup`
    ${tableHtml({ columns, rows })}
    ${count > 0 && markup`<p class="quiet">${t("documents.moreAlarms", { count })}</p>`}`;
}

export function reportHtml(
  format: Format,
  { companyName, logoText }: Pick<Letterhead, "companyName" | "logoText">,
  campaign: OpenCampaign,
  evidence: Evidence,
): string {
  const { t } = format;
  const { check, startedAt, series } = campaign;
  const title = t("documents.reportTitle");
  const letterhead = { companyName, logoText, title, subtitle: format.dateTime(startedAt) };
  const groups = groupsOf([
    [t("job.customer"), customerFacts(format, campaign)],
    [
      t("job.equipment"),
      [...equipmentFacts(format, campaign), ...refrigerantOf(format, campaign).facts],
    ],
    [
      t("documents.campaign"),
      [...periodFacts(format, campaign), ...operatorFacts(format, campaign)],
    ],
  ]);
  const drawn = { ...evidence, range: periodOf(campaign), keys: series.map(({ key }) => key) };
  const instruments = {
    title: t("campaigns.instruments"),
    facts: instrumentFacts(format, campaign),
  };

  const body = markup`
    ${factGroupsHtml(groups)}
    ${checksHtml(check ? [checkSummary(format, check, startedAt)] : [])}
    <section><h2>${t("statistics.title")}</h2>${tableHtml(statisticsTable(format, campaign))}</section>
    <section>${graphHtml(format, campaignGraph(format, campaign, drawn))}</section>
    <section><h2>${t("alarms.title")}</h2>${alarmsHtml(format, campaign, evidence)}</section>
    ${proseHtml(t("campaigns.notes"), campaign.notes)}
    ${proseHtml(t("campaigns.remarks"), campaign.remarks)}
    <div class="whole">
      ${factGroupsHtml([instruments])}
      <footer>${t("documents.reportFootnote")}</footer>
    </div>`;
  return htmlPage(format.language, letterhead, body);
}
