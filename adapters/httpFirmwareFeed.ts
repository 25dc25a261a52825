import { z } from "zod";

import { TIMEOUTS_MS } from "@/constants/timeouts";
import { VERSION_PATTERN } from "@/domain/firmware/version";
import { MAX_FIRMWARE_BYTES } from "@/domain/limits";
import { Problem } from "@/domain/problem";
import type { FirmwareFeed } from "@/ports/firmwareFeed";
import { joinBytes } from "@/utils/bytes";
import { withDeadline } from "@/utils/deadline";
import { parseJson } from "@/utils/json";

const releaseSchema = z.object({
  model: z.string(),
  version: z.string().regex(VERSION_PATTERN),
  url: z.string().regex(/^(https?:\/)?\//),
  checksum: z.hash("sha256").toLowerCase(),
});

/** Each step has its own 15 s, so a slow download that keeps moving is never cut off. */
function promptly<Result>(step: Promise<Result>): Promise<Result> {
  return withDeadline(step, TIMEOUTS_MS.feed, () => new Problem("feedOffline"));
}

async function readBody(body: ReadableStream<Uint8Array>): Promise<Uint8Array> {
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  let size = 0;
  for (let step = await promptly(reader.read()); !step.done; step = await promptly(reader.read())) {
    size += step.value.length;
    if (size > MAX_FIRMWARE_BYTES) throw new Problem("packageTooLarge");
    chunks.push(step.value);
  }
  return joinBytes(chunks);
}

async function get(url: string): Promise<Uint8Array> {
  const request = new AbortController();
  try {
    const response = await promptly(fetch(url, { signal: request.signal, credentials: "omit" }));
    if (!response.ok || !response.body) throw new Problem("feedRefused");
    const bytes = await readBody(response.body);
    // Android ends a dropped download as if it were complete.
    if (bytes.length < Number(response.headers.get("Content-Length")))
      throw new Problem("feedOffline");
    return bytes;
  } catch (cause) {
    request.abort();
    throw cause instanceof Problem ? cause : new Problem("feedOffline", { cause });
  }
}

/** A build made without an address has no update service. */
export function createHttpFirmwareFeed(address: string | undefined): FirmwareFeed {
  return {
    async newestRelease(model) {
      if (!address) throw new Problem("feedRefused");
      const url = `${address.replace(/\/+$/, "")}/firmware?model=${encodeURIComponent(model)}`;
      const reply = parseJson(new TextDecoder().decode(await get(url)));
      const release = releaseSchema.safeParse(reply).data;
      if (release?.model !== model) throw new Problem("feedRefused");
      return release;
    },
    download: async (release) => get(new URL(release.url, address).href),
  };
}
