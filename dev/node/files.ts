import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { Files, Folder } from "@/ports/files";

/** Only Node's synchronous calls are used, so that nothing waits on real time under fake timers. */
export function createNodeFiles(root: string): Files {
  function folderPath(folder: Folder): string {
    fs.mkdirSync(path.join(root, folder), { recursive: true });
    return path.join(root, folder);
  }

  return {
    uriOf: (folder, name) => pathToFileURL(path.join(folderPath(folder), name)).href,
    read: (uri) => Promise.resolve(new Uint8Array(fs.readFileSync(fileURLToPath(uri)))),
    move: (from, to) => Promise.resolve(fs.renameSync(fileURLToPath(from), fileURLToPath(to))),
    remove: (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
    namesIn: (folder) => fs.readdirSync(folderPath(folder)),
    sizeInBytes: (uri) => fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? 0,

    create(uri) {
      const descriptor = fs.openSync(fileURLToPath(uri), "w");
      return {
        append: (bytes) => fs.writeFileSync(descriptor, bytes),
        close: () => fs.closeSync(descriptor),
      };
    },

    freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
  };
}
