import { formatISO } from "date-fns/formatISO";

import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import type { Database } from "@/database/database";
import { readSampleRows, type SampleColumn, type SampleRow } from "@/database/queries/sampleRows";
import { type OpenCampaign, periodOf, type RecordedSeries } from "@/domain/records/campaign";

import type { Format } from "../wording/format";
import { seriesLabel } from "../wording/labels";

export interface ExportColumn extends SampleColumn {
  series: RecordedSeries;
  label: string;
}

export interface ExportRow extends Pick<SampleRow, "cells"> {
  /** ISO 8601, with the phone's offset at that time. */
  time: string;
}

/** How one file format writes the table. */
export interface TextFormat {
  head: string;
  rows: (rows: ExportRow[]) => string;
  foot: string;
}

/** Beyond those on screen, so that converting a unit loses nothing that a sensor resolves. */
const EXTRA_DECIMALS = 2;
const VALUES_PER_PAGE = 10_000;

/** Formats each minute once: a date library is slow, and a day has 86,400 rows. */
function createIsoClock(): (at: number) => string {
  let minuteStart = NaN;
  let upToMinute = "";
  let offset = "";
  return (at) => {
    if (at - (at % MINUTE_MS) !== minuteStart) {
      minuteStart = at - (at % MINUTE_MS);
      const text = formatISO(minuteStart);
      upToMinute = text.slice(0, "2027-01-07T09:10:".length);
      offset = text.slice("2027-01-07T09:10:00".length);
    }
    const seconds = Math.floor((at - minuteStart) / SECOND_MS);
    return `${upToMinute}${seconds < 10 ? "0" : ""}${seconds}${offset}`;
  };
}

/** A campaign as one table in the user's units, read a page at a time. It feeds CSV and XML. */
export function exportTable(database: Database, campaign: OpenCampaign, format: Format) {
  const columns = campaign.series.map((series): ExportColumn => {
    const unit = format.units[series.quantity];
    return {
      series,
      seriesNumber: series.number,
      label: seriesLabel(format, series, campaign.series),
      unit: { ...unit, decimals: unit.decimals + EXTRA_DECIMALS },
    };
  });
  const period = periodOf(campaign);
  const slotsPerPage = Math.ceil(VALUES_PER_PAGE / Math.max(columns.length, 1));
  const pageMs = slotsPerPage * campaign.intervalSeconds * SECOND_MS;
  const isoTime = createIsoClock();

  return {
    columns,
    pageCount: Math.floor((period.to - period.from) / pageMs) + 1,
    async readPage(page: number): Promise<ExportRow[]> {
      const from = period.from + page * pageMs;
      const range = { from, to: from + pageMs - 1 };
      const rows = await database.read((handle) =>
        readSampleRows(handle, campaign, columns, range),
      );
      return rows.map(({ at, cells }) => ({ time: isoTime(at), cells }));
    },
  };
}

export type ExportTable = ReturnType<typeof exportTable>;
