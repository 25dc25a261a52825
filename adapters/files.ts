import { Directory, File, Paths } from "expo-file-system";

import type { Files, Folder } from "@/ports/files";

function directoryOf(folder: Folder): Directory {
  const directory = new Directory(folder === "exports" ? Paths.cache : Paths.document, folder);
  directory.create({ idempotent: true });
  return directory;
}

export const files: Files = {
  uriOf: (folder, name) => new File(directoryOf(folder), name).uri,
  read: (uri) => new File(uri).bytes(),
  move: (fromUri, toUri) => new File(fromUri).move(new File(toUri), { overwrite: true }),
  namesIn: (folder) =>
    directoryOf(folder)
      .list()
      .map(({ name }) => name),
  // Whatever its type says, the size of a missing file is null.
  sizeInBytes: (uri) => new File(uri).size ?? 0,
  freeBytes: () => Paths.availableDiskSpace,

  create(uri) {
    const file = new File(uri);
    file.create({ overwrite: true });
    const handle = file.open();
    return { append: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },

  remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
