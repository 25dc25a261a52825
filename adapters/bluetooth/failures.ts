import { BleError, BleErrorCode } from "react-native-ble-plx";

import { BleFailure } from "@/ports/bleTransport";

const REASONS: Partial<Record<BleErrorCode, BleFailure["reason"]>> = {
  [BleErrorCode.OperationTimedOut]: "timedOut",
  // Android reports a connect that ran out of time as cancelled.
  [BleErrorCode.OperationCancelled]: "timedOut",
  [BleErrorCode.BluetoothPoweredOff]: "unavailable",
  [BleErrorCode.BluetoothUnauthorized]: "unavailable",
  [BleErrorCode.BluetoothUnsupported]: "unavailable",
  [BleErrorCode.DeviceDisconnected]: "disconnected",
  [BleErrorCode.DeviceNotConnected]: "disconnected",
};

export function toBleFailure(cause: unknown): BleFailure {
  if (cause instanceof BleFailure) return cause;
  const reason = cause instanceof BleError ? REASONS[cause.errorCode] : undefined;
  return new BleFailure(reason ?? "failed", { cause });
}
