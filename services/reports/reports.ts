import { readTraces } from "@/database/queries/graph";
import { listCrossings } from "@/database/queries/series";
import { type OpenCampaign, periodOf } from "@/domain/records/campaign";
import type { LongTask } from "@/utils/longTask";

import { openCampaign } from "../campaigns/campaigns";
import type { Core } from "../core";
import { csvFormat } from "./csv";
import { type ExportTable, exportTable, type TextFormat } from "./exportTable";
import { fileName } from "./fileName";
import { MOST_ALARM_ROWS, reportHtml } from "./reportHtml";
import { xmlFormat } from "./xml";
import { printPdf } from "../documents/printPdf";

export const EXPORT_TYPES = ["pdf", "csv", "xml"] as const;
export type ExportType = (typeof EXPORT_TYPES)[number];

const MIME_TYPES: Record<ExportType, string> = {
  pdf: "application/pdf",
  csv: "text/csv",
  xml: "application/xml",
};

export function createReports({ ports, database, settings }: Core) {
  const { files } = ports;

  async function writePdf(uri: string, campaign: OpenCampaign): Promise<void> {
    const format = settings.formatStore.getState();
    const evidence = await database.read(async (handle) => ({
      traces: await readTraces(handle, campaign, periodOf(campaign)),
      crossings: await listCrossings(handle, campaign, MOST_ALARM_ROWS),
    }));
    const html = reportHtml(format, settings.store.getState(), campaign, evidence);
    await printPdf(ports, html, format.paper, uri);
  }

  async function writePages(uri: string, table: ExportTable, text: TextFormat, task: LongTask) {
    const encoder = new TextEncoder();
    const file = files.create(uri);
    try {
      file.append(encoder.encode(text.head));
      for (let page = 0; page < table.pageCount && !task.signal.aborted; page++) {
        file.append(encoder.encode(text.rows(await table.readPage(page))));
        task.onProgress((page + 1) / table.pageCount);
      }
      file.append(encoder.encode(text.foot));
    } finally {
      file.close();
    }
  }

  function write(uri: string, campaign: OpenCampaign, type: ExportType, task: LongTask) {
    if (type === "pdf") return writePdf(uri, campaign);
    const format = settings.formatStore.getState();
    const table = exportTable(database, campaign, format);
    const text =
      type === "csv"
        ? csvFormat(table.columns, format, ports.locale.decimalSeparator === ",")
        : xmlFormat(table.columns, campaign);
    return writePages(uri, table, text, task);
  }

  /** Another campaign of that unit and day may have a file that its receiver has not read yet. */
  function unusedUri({ customer, equipment, check, startedAt }: OpenCampaign, type: ExportType) {
    const kind = check
      ? settings.formatStore.getState().t(`checks.kinds.${check.kind}`)
      : undefined;
    const first = fileName([customer?.name, equipment?.label, kind], startedAt, type);
    const taken = files.namesIn("exports");
    let name = first;
    for (let copy = 2; taken.includes(name); copy++) name = first.replace(".", `-${copy}.`);
    return files.uriOf("exports", name);
  }

  return {
    /** A cancelled or failed export leaves no file. */
    async exportAndShare(campaignId: string, type: ExportType, task: LongTask): Promise<void> {
      const campaign = await database.read((handle) => openCampaign(handle, campaignId));
      const uri = unusedUri(campaign, type);
      try {
        await write(uri, campaign, type, task);
      } catch (error) {
        files.remove(uri);
        throw error;
      }
      if (task.signal.aborted) files.remove(uri);
      else await ports.shareSheet.share(uri, MIME_TYPES[type]);
    },

    /** For launch. A file cannot go right after sharing: the other app may not have read it yet. */
    removeLeftovers(): void {
      for (const name of files.namesIn("exports")) files.remove(files.uriOf("exports", name));
    },
  };
}
