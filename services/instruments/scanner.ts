import { createStore } from "zustand/vanilla";

import { SECOND_MS } from "@/constants/time";
import { TIMEOUTS_MS } from "@/constants/timeouts";
import { type InstrumentIdentity, instrumentIdOf } from "@/domain/instruments/instrument";
import type { BluetoothAvailability, ScanResult } from "@/ports/bleTransport";
import { decodeAdvertisement } from "@/protocol/advertisement";
import { INSTRUMENT_SERVICE } from "@/protocol/gatt";
import type { Unsubscribe } from "@/utils/listeners";

import type { Core } from "../core";

export interface Sighting extends InstrumentIdentity {
  batteryPercent: number | null;
  /** Null once it has not been heard for a while. */
  rssi: number | null;
}

interface ScannerState {
  availability: BluetoothAvailability;
  /** In the order first heard, so that rows hold still as signals change. */
  nearby: Sighting[];
  hasSearchedLong: boolean;
}

const REDRAW_MS = SECOND_MS;
const SILENCE_MS = 10 * SECOND_MS;
/** Android refuses a sixth scan in 30 s, and lets one through again soon after. */
const RESTART_AFTER_FAILURE_MS = 6 * SECOND_MS;

export function createScanner({ ports: { radio }, clock, notices }: Core) {
  const store = createStore<ScannerState>(() => ({
    availability: "waiting",
    nearby: [],
    hasSearchedLong: false,
  }));
  const heard = new Map<string, Sighting & { heardAt: number }>();
  let stopScan: Unsubscribe | null = null;
  let searchingSince = 0;
  let failedAt = -Infinity;
  let hasAskedPermission = false;

  const isSilent = (heardAt: number) => clock.now() - heardAt > SILENCE_MS;

  function publish(): void {
    store.setState({
      nearby: [...heard.values()].map(({ heardAt, ...sighting }) =>
        isSilent(heardAt) ? { ...sighting, rssi: null } : sighting,
      ),
      hasSearchedLong: clock.now() - searchingSince >= TIMEOUTS_MS.scan,
    });
  }

  function hear({ bleId, rssi, manufacturerData }: ScanResult): void {
    const advertisement = manufacturerData && decodeAdvertisement(manufacturerData);
    const earlier = [...heard.values()].find((sighting) => sighting.bleId === bleId);
    const instrument = advertisement ?? earlier;
    if (!instrument) return;
    const id = instrumentIdOf(instrument);
    heard.set(id, { ...instrument, id, bleId, rssi, heardAt: clock.now() });
    if (!earlier) publish();
  }

  function endScan(): void {
    stopScan?.();
    stopScan = null;
  }

  function scanIfPossible(): void {
    if (store.getState().availability !== "ready") return endScan();
    if (stopScan || clock.now() - failedAt < RESTART_AFTER_FAILURE_MS) return;
    stopScan = radio.scan(INSTRUMENT_SERVICE, hear, () => {
      failedAt = clock.now();
      endScan();
    });
  }

  /** Forgets what has gone silent. The radio's own scan runs on, since Android rations starts. */
  function rescan(): void {
    for (const [id, { heardAt }] of heard) if (isSilent(heardAt)) heard.delete(id);
    searchingSince = clock.now();
    publish();
  }

  /** Scans whenever Bluetooth allows, until the returned function is called. */
  function start(): Unsubscribe {
    rescan();
    const stopWatching = radio.watchAvailability((availability) => {
      store.setState({ availability });
      if (availability !== "ready") heard.clear();
      rescan();
      scanIfPossible();
    });
    const timer = setInterval(() => {
      scanIfPossible();
      publish();
    }, REDRAW_MS);

    // Android's prompt pauses the app. Asking again on each return would never end.
    const asked = hasAskedPermission ? radio.recheckAvailability() : radio.requestPermission();
    asked.catch(notices.report);
    hasAskedPermission = true;

    return () => {
      clearInterval(timer);
      stopWatching();
      endScan();
    };
  }

  return { store, start, rescan };
}

export type Scanner = ReturnType<typeof createScanner>;
