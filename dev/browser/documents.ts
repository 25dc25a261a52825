import { withPageRule } from "@/adapters/paper";
import type { Files } from "@/ports/files";
import type { Ports } from "@/ports/ports";

import { writeWhole } from "./files";

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** A page cannot make a PDF, so a document opens in a tab of its own, ready to print. Other files download. */
export function createBrowserDocuments(
  files: Files,
): Pick<Ports, "printer" | "shareSheet" | "filePicker"> {
  const keep = (bytes: Uint8Array) => writeWhole(files, crypto.randomUUID(), bytes);

  return {
    printer: {
      printToPdf: (html, paper) =>
        Promise.resolve(keep(new TextEncoder().encode(withPageRule(html, paper)))),
    },
    shareSheet: {
      async share(uri, mimeType) {
        const isDocument = mimeType === "application/pdf";
        const blob = new Blob([new Uint8Array(await files.read(uri))], {
          type: isDocument ? "text/html" : mimeType,
        });
        const link = document.createElement("a");
        link.href = URL.createObjectURL(blob);
        if (isDocument) link.target = "_blank";
        else link.download = uri.slice(uri.lastIndexOf("/") + 1);
        link.click();
      },
    },
    filePicker: {
      async pick() {
        const file = await chooseFile();
        return file ? keep(new Uint8Array(await file.arrayBuffer())) : null;
      },
    },
  };
}
