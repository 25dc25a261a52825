import { SECOND_MS } from "@/constants/time";
import { SEA_LEVEL_BAR } from "@/domain/air/atmosphere";
import { type OpenCampaign, periodOf } from "@/domain/records/campaign";
import type { Fact, FactGroup, TextTable } from "@/domain/records/document";

import { duration } from "../wording/dates";
import { dotted, type Format } from "../wording/format";
import { seriesLabel } from "../wording/labels";

export type MaybeFact = [label: string, value: string | null | undefined | false];

/** Leaves out what is not filled in. */
export function factsOf(candidates: MaybeFact[]): Fact[] {
  return candidates.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function groupsOf(candidates: [title: string, facts: MaybeFact[]][]): FactGroup[] {
  const groups = candidates.map(([title, facts]) => ({ title, facts: factsOf(facts) }));
  return groups.filter(({ facts }) => facts.length > 0);
}

export function customerFacts({ t }: Format, { customer }: OpenCampaign): MaybeFact[] {
  return [
    [t("directory.name"), customer?.name],
    [t("documents.site"), customer?.siteAddress],
    [t("directory.contact"), customer?.contact],
  ];
}

export function equipmentFacts({ t }: Format, { equipment }: OpenCampaign): MaybeFact[] {
  return [
    [t("directory.label"), equipment?.label],
    [t("directory.type"), equipment?.type],
    [t("directory.serial"), equipment?.serial],
  ];
}

/** The equipment's own. A campaign that was calculated for another says so. */
export function refrigerantOf({ t }: Format, campaign: OpenCampaign) {
  const name = campaign.equipment?.refrigerant ?? campaign.refrigerant;
  const facts: MaybeFact[] = [
    [t("refrigerant.title"), name],
    [t("certificates.calculatedFor"), campaign.refrigerant !== name && campaign.refrigerant],
  ];
  return { name, facts };
}

export function operatorFacts({ t }: Format, { operator }: OpenCampaign): MaybeFact[] {
  return [
    [t("job.operator"), operator?.name],
    [t("directory.certificationNo"), operator?.certificationNo],
  ];
}

export function periodFacts(format: Format, campaign: OpenCampaign): MaybeFact[] {
  const { t } = format;
  const { from, to } = periodOf(campaign);
  const { status, intervalSeconds, atmosphereBar } = campaign;
  const atmosphere = format.valueWithUnit("pressure", atmosphereBar);
  return [
    [t("documents.start"), format.dateTime(from)],
    [t("documents.end"), format.dateTime(to)],
    [t("recording.duration"), duration((to - from) / SECOND_MS)],
    [t("recording.interval"), duration(intervalSeconds)],
    [t("documents.status"), status !== "completed" && t(`campaigns.statuses.${status}`)],
    [t("documents.atmosphere"), atmosphereBar !== SEA_LEVEL_BAR && atmosphere],
  ];
}

export function instrumentFacts({ t }: Format, { series }: Pick<OpenCampaign, "series">): Fact[] {
  const sources = series.flatMap(({ source }) => source ?? []);
  const kinds = new Map(sources.map(({ kind, model, serial }) => [dotted(model, serial), kind]));
  return [...kinds].map(([value, kind]) => ({ label: t(`kinds.${kind}`), value }));
}

export function statisticsTable(format: Format, { series: all }: OpenCampaign): TextTable {
  const { t } = format;
  return {
    columns: ["", t("statistics.min"), t("statistics.average"), t("statistics.max")],
    rows: all.flatMap((series) => {
      if (!series.statistics) return [];
      const { min, average, max } = series.statistics;
      const heading = `${seriesLabel(format, series, all)}, ${format.symbol(series.quantity)}`;
      return [
        [heading, ...[min, average, max].map((value) => format.value(series.quantity, value))],
      ];
    }),
  };
}
