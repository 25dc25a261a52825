import { newestOf } from "@/domain/firmware/version";
import type { Ports } from "@/ports/ports";
import { bytesToHex } from "@/utils/bytes";

export interface PackageLabel {
  model: string;
  version: string;
  checksum: string;
}

/** The model is in hexadecimal because it may hold any character. */
function prefixOf(model: string): string {
  return `${bytesToHex(new TextEncoder().encode(model))}_`;
}

/** Downloaded packages, one for each model, so that an update also works without a network. */
export function createHeldPackages({ files, cryptography }: Ports) {
  const uriOf = ({ model, version, checksum }: PackageLabel) =>
    files.uriOf("firmware", `${prefixOf(model)}${version}_${checksum}`);

  function listFor(model: string): PackageLabel[] {
    const names = files.namesIn("firmware").filter((name) => name.startsWith(prefixOf(model)));
    return names.map((name) => {
      const [, version = "", checksum = ""] = name.split("_");
      return { model, version, checksum };
    });
  }

  return {
    newestFor: (model: string) => newestOf(listFor(model)) ?? null,

    /** Null if it is not held, or no longer matches its checksum, in which case it is removed. */
    async readChecked(label: PackageLabel): Promise<Uint8Array | null> {
      if (!listFor(label.model).some((held) => uriOf(held) === uriOf(label))) return null;
      const bytes = await files.read(uriOf(label));
      if ((await cryptography.sha256Hex(bytes)) === label.checksum) return bytes;
      files.remove(uriOf(label));
      return null;
    },

    keep(label: PackageLabel, bytes: Uint8Array): void {
      const older = listFor(label.model);
      const file = files.create(uriOf(label));
      try {
        file.append(bytes);
      } finally {
        file.close();
      }
      for (const replaced of older) files.remove(uriOf(replaced));
    },
  };
}
