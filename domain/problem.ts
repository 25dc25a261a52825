export type ProblemCode =
  // Instruments
  | "bluetoothUnavailable"
  | "connectionLimit"
  | "connectTimedOut"
  | "connectFailed"
  | "connectionLost"
  | "notConnected"
  | "noAnswer"
  | "unreadableDescription"
  | "descriptionTooLarge"
  | "tooManyChannels"
  | "wrongInstrument"
  | "instrumentLocked"
  | "instrumentRefused"
  | "wrongCode"
  | "malformedCode"
  | "lockBlocked"
  | "tooFarFromZero"
  | "noReadingToZero"
  // Recording
  | "nothingToRecord"
  | "alreadyRecording"
  | "backgroundRefused"
  | "campaignRunning"
  | "refrigerantFixed"
  | "recordMissing"
  | "storageFull"
  | "probesMissing"
  | "samplingTooSlow"
  | "systemMissing"
  | "refrigerantMissing"
  | "testPressureTooLow"
  | "vacuumNotReached"
  // Documents
  | "printFailed"
  | "resultMissing"
  | "signatureEmpty"
  | "signatureCaptureFailed"
  // Firmware
  | "feedOffline"
  | "feedRefused"
  | "batteryTooLow"
  | "batteryUnknown"
  | "updateWhileRecording"
  | "updateRunning"
  | "downloadCorrupt"
  | "packageTooLarge"
  | "transferFailed"
  | "transferCorrupt"
  | "rebootTimedOut"
  | "versionUnchanged"
  // Backups and the database
  | "backupEmpty"
  | "backupForeign"
  | "backupDamaged"
  | "newerFormat"
  | "importWhileRecording"
  | "unexpected";

/** A failure that the user can be told about. Screens word it by its code. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

/** How SQLite, Android and iOS each report a full disk. */
const DISK_FULL = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export function problemCodeOf(error: unknown): ProblemCode {
  if (error instanceof Problem) return error.code;
  if (typeof error !== "object" || error === null) return "unexpected";
  if ("message" in error && DISK_FULL.test(String(error.message))) return "storageFull";
  return "cause" in error ? problemCodeOf(error.cause) : "unexpected";
}
