import { createHash } from "node:crypto";

import { newestOf, VERSION_PATTERN } from "@/domain/firmware/version";
import { MAX_FIRMWARE_BYTES } from "@/domain/limits";
import { and, eq } from "drizzle-orm";

import type { FeedDatabase } from "./database";
import { packages } from "./schema";

export interface NewPackage {
  model: string;
  version: string;
  bytes: Buffer;
}

const MODEL_PATTERN = /^(?!\s)\P{C}{1,64}(?<!\s)$/u;

export function isModel(value: unknown): value is string {
  return typeof value === "string" && MODEL_PATTERN.test(value);
}

export async function findNewestRelease(database: FeedDatabase, model: string) {
  const releases = await database
    .select({ version: packages.version, checksum: packages.checksum })
    .from(packages)
    .where(eq(packages.model, model));
  return newestOf(releases);
}

export async function findPackageBytes(database: FeedDatabase, checksum: string) {
  const [found] = await database
    .select({ bytes: packages.bytes })
    .from(packages)
    .where(eq(packages.checksum, checksum))
    .limit(1);
  return found?.bytes;
}

function refuseMalformed({ model, version, bytes }: NewPackage): void {
  if (!isModel(model)) {
    throw new Error("A model is 1 to 64 printable characters, without spaces around them.");
  }
  if (!VERSION_PATTERN.test(version)) {
    throw new Error(`"${version}" is not a version. Give three numbers, such as 1.10.0.`);
  }
  if (bytes.length === 0) throw new Error("The file is empty.");
  if (bytes.length > MAX_FIRMWARE_BYTES) throw new Error("The file is over the limit of 16 MB.");
}

/** Returns the checksum. Publishing the same bytes again changes nothing. */
export async function publishPackage(database: FeedDatabase, added: NewPackage): Promise<string> {
  refuseMalformed(added);
  const { model, version, bytes } = added;
  const checksum = createHash("sha256").update(bytes).digest("hex");
  await database.insert(packages).values({ model, version, bytes, checksum }).onConflictDoNothing();

  const [stored] = await database
    .select({ checksum: packages.checksum })
    .from(packages)
    .where(and(eq(packages.model, model), eq(packages.version, version)));
  if (stored?.checksum !== checksum) {
    throw new Error(
      `${model} ${version} is already published with other bytes. Use a new version.`,
    );
  }
  return checksum;
}
