import type { GraphLine } from "@/domain/graph/graphData";
import { styleIndexOf } from "@/domain/graph/lineStyles";
import type { Channel, Instrument } from "@/domain/instruments/instrument";
import type { SeriesQuantity } from "@/domain/measurement/quantity";
import type { Series } from "@/domain/measurement/series";
import type { CampaignWithJob } from "@/domain/records/campaign";

import { dotted, type Format } from "./format";

export function seriesName({ t }: Format, { calculation, position, quantity }: Series): string {
  const place = position && t(`positions.${position}`);
  if (calculation) return dotted(t(`calculations.${calculation}`), place);
  if (!place) return t(`quantities.${quantity}`);
  return quantity === "humidity" ? dotted(t("quantities.humidity"), place) : place;
}

/** Its name and, where another series in `all` has the same, its channel and serial. */
export function seriesLabel(format: Format, series: Series, all: Series[]): string {
  const isNamesake = (other: Series) =>
    other.key !== series.key &&
    other.quantity === series.quantity &&
    other.position === series.position &&
    other.calculation === series.calculation;
  const name = seriesName(format, series);
  const { source } = series;
  return source && all.some(isNamesake) ? dotted(name, `${source.label} ${source.serial}`) : name;
}

/** A labelled line with nothing on it yet. */
export function graphLineOf(format: Format, series: Series, all: Series[]): GraphLine {
  const { key, quantity, limits } = series;
  const label = seriesLabel(format, series, all);
  return {
    key,
    label,
    quantity,
    limits,
    styleIndex: styleIndexOf(series, all),
    spans: [],
    alarms: [],
  };
}

/** Which sensor it is: "T · SG-T1 240391". */
export function sourceText({ source }: Series): string {
  return source ? dotted(source.label, `${source.model} ${source.serial}`) : "";
}

export function instrumentName(
  { t }: Format,
  { kind, serial }: Pick<Instrument, "kind" | "serial">,
) {
  return `${t(`kinds.${kind}`)} ${serial}`;
}

export function rangeText(format: Format, { quantity, rangeMin, rangeMax }: Channel): string {
  const [min, max] = [
    format.setting(quantity, rangeMin),
    format.settingWithUnit(quantity, rangeMax),
  ];
  return format.t("common.range", { min, max });
}

/** The most telling thing that is known of a campaign, and then the rest. */
export function campaignHeading({ t }: Format, { check, equipment, customer }: CampaignWithJob) {
  const known = [check && t(`checks.kinds.${check.kind}`), equipment?.label, customer?.name];
  const [title, ...rest] = known.filter(Boolean);
  return { title: title ?? t("campaigns.untitled"), subtitle: dotted(...rest) };
}

export function panelTitle({ t, symbol }: Format, quantity: SeriesQuantity): string {
  const title = `${t(`quantities.${quantity}`)}, ${symbol(quantity)}`;
  return quantity === "vacuum" ? t("graph.logScale", { title }) : title;
}

export function tickLabel({ shortNumber }: Format, value: number): string {
  const isRoundAndLong = Math.abs(value) >= 10_000 && value % 1000 === 0;
  return isRoundAndLong ? `${shortNumber(value / 1000)}k` : shortNumber(value);
}

export function lastBackupText({ t, dateTime }: Format, at: number | null): string {
  return at === null ? t("backup.never") : t("backup.last", { when: dateTime(at) });
}
