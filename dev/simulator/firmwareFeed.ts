import { TIMEOUTS_MS } from "@/constants/timeouts";
import { Problem } from "@/domain/problem";
import type { FirmwareFeed } from "@/ports/firmwareFeed";
import { bytesToHex } from "@/utils/bytes";
import { pause } from "@/utils/pause";
import { sha256 } from "@noble/hashes/sha2.js";

import { firmwareImage } from "./firmwareImage";

export const FEED_MOODS = ["working", "offline", "slow", "refusing", "bad bytes"] as const;
type FeedMood = (typeof FEED_MOODS)[number];

const NEWEST_VERSIONS: Record<string, string> = {
  "SG-M4": "1.10.0",
  "SG-P1": "1.3.0",
  "SG-T1": "1.4.2",
  "SG-V1": "1.1.0",
  "SG-H1": "1.1.0",
};
const ANSWER_MS = 300;

export function createFakeFirmwareFeed() {
  let mood: FeedMood = "working";

  async function answer(): Promise<void> {
    await pause(mood === "slow" ? TIMEOUTS_MS.feed : ANSWER_MS);
    if (mood === "offline" || mood === "slow") throw new Problem("feedOffline");
    if (mood === "refusing") throw new Problem("feedRefused");
  }

  const feed: FirmwareFeed = {
    async newestRelease(model) {
      await answer();
      const version = NEWEST_VERSIONS[model];
      if (!version) throw new Problem("feedRefused");
      const checksum = bytesToHex(sha256(firmwareImage(model, version)));
      return { model, version, checksum, url: `/packages/${checksum}` };
    },

    async download({ model, version }) {
      await answer();
      const image = firmwareImage(model, version);
      return mood === "bad bytes" ? image.reverse() : image;
    },
  };

  return { ...feed, mood: () => mood, setMood: (next: FeedMood) => void (mood = next) };
}
