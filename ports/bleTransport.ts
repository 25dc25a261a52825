import type { Characteristic } from "@/protocol/gatt";
import type { Unsubscribe } from "@/utils/listeners";

export type BluetoothAvailability =
  /** The system has not said yet, or is resetting the radio. */
  | "waiting"
  | "ready"
  | "off"
  | "permissionDenied"
  /** Android 11 and older scan only while location services are on. */
  | "locationOff"
  | "unsupported";

export interface ScanResult {
  bleId: string;
  rssi: number | null;
  /** Null until the scan response has arrived. */
  manufacturerData: Uint8Array | null;
}

/** One open link. It has no queue and no deadlines: callers run one operation at a time. */
export interface BleConnection {
  /** The most bytes that one write carries: 20 on Bluetooth 4.0. */
  maxPayloadBytes: number;
  read: (characteristic: Characteristic) => Promise<Uint8Array>;
  /** Resolves once the instrument has acknowledged the write. */
  write: (characteristic: Characteristic, bytes: Uint8Array) => Promise<void>;
  /** The subscription ends with the link. */
  subscribe: (characteristic: Characteristic, listener: (bytes: Uint8Array) => void) => void;
  readRssi: () => Promise<number | null>;
  /** Never rejects, and does not call `onDropped`. */
  disconnect: () => Promise<void>;
}

export interface ConnectOptions {
  timeoutMs: number;
  /** Discards the system's cached services, which a firmware update may have changed. */
  refreshServices: boolean;
  /** Called once if the open link ends without `disconnect`. */
  onDropped: () => void;
}

export interface BleTransport {
  /** Reports the current availability, then each change. On iOS the first call prompts the user. */
  watchAvailability: (listener: (availability: BluetoothAvailability) => void) => Unsubscribe;
  /** Shows the system's permission prompt if it is due. The answer reaches the watchers. */
  requestPermission: () => Promise<void>;
  /** Looks again without prompting, for when the user comes back from system settings. */
  recheckAvailability: () => Promise<void>;
  scan: (
    serviceUuid: string,
    onResult: (result: ScanResult) => void,
    onFailure: (error: BleFailure) => void,
  ) => Unsubscribe;
  /** Rejects with a `BleFailure`. Android allows one attempt at a time. */
  connect: (bleId: string, options: ConnectOptions) => Promise<BleConnection>;
}

export class BleFailure extends Error {
  constructor(
    readonly reason: "timedOut" | "unavailable" | "disconnected" | "failed",
    options?: ErrorOptions,
  ) {
    super(`Bluetooth: ${reason}`, options);
  }
}
