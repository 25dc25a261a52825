import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const folders = [];

export function scratchFolder() {
  folders.push(fs.mkdtempSync(path.join(os.tmpdir(), "sightglass-")));
  return folders.at(-1);
}

export function removeScratchFolders() {
  for (const folder of folders.splice(0)) fs.rmSync(folder, { recursive: true, force: true });
}
