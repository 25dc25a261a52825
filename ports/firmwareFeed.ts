export interface FirmwareRelease {
  model: string;
  version: string;
  url: string;
  /** SHA-256, in lower-case hexadecimal. */
  checksum: string;
}

/** Both calls reject with a `Problem`: "feedOffline" also when slow, or "feedRefused". */
export interface FirmwareFeed {
  newestRelease: (model: string) => Promise<FirmwareRelease>;
  download: (release: FirmwareRelease) => Promise<Uint8Array>;
}
