import { Problem, problemCodeOf } from "@/domain/problem";
import type { Paper } from "@/domain/records/document";
import type { Ports } from "@/ports/ports";

export async function printPdf(
  { printer, files }: Ports,
  html: string,
  paper: Paper,
  toUri: string,
) {
  try {
    await files.move(await printer.printToPdf(html, paper), toUri);
  } catch (cause) {
    throw problemCodeOf(cause) === "storageFull" ? cause : new Problem("printFailed", { cause });
  }
}
