import type { ExportColumn, TextFormat } from "./exportTable";
import type { Format } from "../wording/format";

/** Without it, Excel reads "°C" as "Â°C". */
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_END = "\r\n";

function quoted(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/**
 * Excel splits a file by its region's rules: where that writes a decimal comma, it expects
 * semicolons. Every heading starts with a word of ours, so no outside text can start a formula.
 */
export function csvFormat(
  columns: ExportColumn[],
  format: Format,
  decimalComma: boolean,
): TextFormat {
  const separator = decimalComma ? ";" : ",";
  const headings = columns.map(
    ({ label, series }) => `${label} (${format.symbol(series.quantity)})`,
  );
  const header = [format.t("documents.time"), ...headings].map(quoted).join(separator);

  return {
    head: BYTE_ORDER_MARK + header + LINE_END,
    rows(rows) {
      const text = rows.map(({ time, cells }) => `${time},${cells}${LINE_END}`).join("");
      return decimalComma ? text.replaceAll(",", ";").replaceAll(".", ",") : text;
    },
    foot: "",
  };
}
