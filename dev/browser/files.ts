import type { Files } from "@/ports/files";
import { joinBytes } from "@/utils/bytes";

export function writeWhole(files: Files, uri: string, bytes: Uint8Array): string {
  const file = files.create(uri);
  file.append(bytes);
  file.close();
  return uri;
}

/** Files that last until the page is reloaded. */
export function createMemoryFiles(): Files {
  const contents = new Map<string, Uint8Array[]>();
  const bytesOf = (uri: string) => joinBytes(contents.get(uri) ?? []);

  return {
    uriOf: (folder, name) => `${folder}/${name}`,
    read: (uri) => Promise.resolve(bytesOf(uri)),
    remove: (uri) => void contents.delete(uri),
    sizeInBytes: (uri) => bytesOf(uri).length,
    freeBytes: () => Infinity,
    namesIn: (folder) => [...contents.keys()].flatMap((uri) => uri.split(`${folder}/`)[1] ?? []),

    create(uri) {
      const parts: Uint8Array[] = [];
      contents.set(uri, parts);
      return { append: (bytes) => void parts.push(bytes), close: () => undefined };
    },

    move(fromUri, toUri) {
      contents.set(toUri, [bytesOf(fromUri)]);
      contents.delete(fromUri);
      return Promise.resolve();
    },
  };
}
