import fs from "node:fs";
import path from "node:path";

import { scratchFolder } from "../../support/scratch";

/** What really happened, in order. It is kept in a file, so that it does not look like a leak. */
export function createJournal(time) {
  const file = path.join(scratchFolder(), "journal.jsonl");
  const descriptor = fs.openSync(file, "w");

  return {
    note(event, details = {}) {
      fs.writeSync(descriptor, `${JSON.stringify({ at: time.recorded(), event, ...details })}\n`);
    },
    close() {
      fs.closeSync(descriptor);
      const lines = fs.readFileSync(file, "utf8").trimEnd().split("\n");
      return lines.map((line) => JSON.parse(line));
    },
  };
}
