import type { Paper } from "@/domain/records/document";

export interface Printer {
  /** Lays the HTML out on pages with margins, and returns the URI of a PDF with a random name. */
  printToPdf: (html: string, paper: Paper) => Promise<string>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user sent the file anywhere. */
  share: (uri: string, mimeType: string) => Promise<void>;
}

export interface FilePicker {
  /** The URI of the app's own copy of the chosen file, or null if the user chose none. */
  pick: () => Promise<string | null>;
}
