import { toByteArray } from "base64-js";
import { BleError, BleErrorCode, BleManager, type Device, ScanMode } from "react-native-ble-plx";

import type { BleTransport, ScanResult } from "@/ports/bleTransport";

import { createAvailability } from "./availability";
import { openConnection } from "./connection";
import { toBleFailure } from "./failures";

/** Android scans lazily by default, and iOS reports each device only once. */
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

/** What iOS reports when it could not measure the signal. */
const UNKNOWN_RSSI = 127;

function toScanResult({ id, rssi, manufacturerData }: Device): ScanResult {
  return {
    bleId: id,
    rssi: rssi === UNKNOWN_RSSI ? null : rssi,
    manufacturerData: manufacturerData ? toByteArray(manufacturerData) : null,
  };
}

export function createBleTransport(createManager = () => new BleManager()): BleTransport {
  // Made on first use, because making it is what prompts the user on iOS.
  let created: BleManager | undefined;
  const manager = () => (created ??= createManager());
  const availability = createAvailability(manager);

  /** It fails only where no scan can be running. */
  const stopScan = () =>
    void manager()
      .stopDeviceScan()
      .catch(() => undefined);

  return {
    watchAvailability: availability.watch,
    requestPermission: availability.request,
    recheckAvailability: availability.recheck,
    connect: (bleId, options) => openConnection(manager(), bleId, options),

    scan(serviceUuid, onResult, onFailure) {
      function fail(error: unknown): void {
        const code = error instanceof BleError ? error.errorCode : null;
        if (code === BleErrorCode.LocationServicesDisabled) availability.markLocationOff();
        else onFailure(toBleFailure(error));
      }

      // Starting twice would leak the first scan.
      stopScan();
      manager()
        .startDeviceScan([serviceUuid], SCAN_OPTIONS, (error, device) => {
          if (error) fail(error);
          else if (device) onResult(toScanResult(device));
        })
        .catch(fail);
      return stopScan;
    },
  };
}
