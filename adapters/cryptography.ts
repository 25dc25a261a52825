import { CryptoDigestAlgorithm, digest, getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

import type { Cryptography } from "@/ports/device";
import { bytesToHex } from "@/utils/bytes";

export const cryptography: Cryptography = {
  // Hermes has no global source of random bytes for uuid to find.
  newUuid: () => v4({ random: getRandomValues(new Uint8Array(16)) }),

  async sha256Hex(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
    return bytesToHex(new Uint8Array(hash));
  },
};
