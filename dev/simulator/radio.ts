import { BleFailure, type BleTransport, type BluetoothAvailability } from "@/ports/bleTransport";
import { createListeners } from "@/utils/listeners";
import { pause } from "@/utils/pause";

import type { SimulatedInstrument } from "./instrument";
import { advertisementBytes } from "./wire";

const ADVERTISING_INTERVAL_MS = 400;
const CONNECT_STEP_MS = 200;

/** The phone's radio, with these instruments around it. */
export function createSimulatedRadio(instruments: SimulatedInstrument[]) {
  const watchers = createListeners<BluetoothAvailability>();
  const scans = new Set<ReturnType<typeof setInterval>>();
  let availability: BluetoothAvailability = "ready";

  const transport: BleTransport = {
    requestPermission: () => Promise.resolve(),
    recheckAvailability: () => Promise.resolve(),

    watchAvailability(listener) {
      listener(availability);
      return watchers.add(listener);
    },

    scan(_serviceUuid, onResult) {
      const scan = setInterval(() => {
        for (const { bleId, blueprint, memory, isAdvertising } of instruments) {
          const manufacturerData = advertisementBytes(blueprint, memory.batteryPercent);
          if (isAdvertising()) onResult({ bleId, rssi: memory.rssi, manufacturerData });
        }
      }, ADVERTISING_INTERVAL_MS);
      scans.add(scan);
      return () => {
        clearInterval(scan);
        scans.delete(scan);
      };
    },

    async connect(bleId, { timeoutMs, onDropped }) {
      const instrument = instruments.find((candidate) => candidate.bleId === bleId);
      for (let waitedMs = 0; waitedMs < timeoutMs; waitedMs += CONNECT_STEP_MS) {
        await pause(CONNECT_STEP_MS);
        if (availability !== "ready") throw new BleFailure("unavailable");
        const answers =
          instrument?.isAdvertising() && !instrument.memory.faults.has("hangsOnConnect");
        if (instrument && answers) return instrument.accept(onDropped);
      }
      throw new BleFailure("timedOut");
    },
  };

  return {
    ...transport,
    isScanning: () => scans.size > 0,
    availability: () => availability,
    setAvailability(next: BluetoothAvailability): void {
      availability = next;
      if (next === "off") for (const instrument of instruments) instrument.dropLink();
      watchers.notify(next);
    },
  };
}
