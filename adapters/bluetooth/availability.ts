import { type BleManager, State } from "react-native-ble-plx";

import type { BluetoothAvailability } from "@/ports/bleTransport";
import { createListeners } from "@/utils/listeners";

import { askForBluetoothPermissions, hasBluetoothPermissions } from "./androidPermissions";

const BY_RADIO_STATE: Record<State, BluetoothAvailability> = {
  [State.Unknown]: "waiting",
  [State.Resetting]: "waiting",
  [State.Unsupported]: "unsupported",
  [State.Unauthorized]: "permissionDenied",
  [State.PoweredOff]: "off",
  [State.PoweredOn]: "ready",
};

/** Joins the radio's state with the two things that Android reports by other ways. */
export function createAvailability(manager: () => BleManager) {
  const watchers = createListeners<BluetoothAvailability>();
  let radioState = State.Unknown;
  let isPermitted: boolean | null = null;
  let isLocationOff = false;

  function current(): BluetoothAvailability {
    const radio = BY_RADIO_STATE[radioState];
    if (radio === "unsupported") return radio;
    if (isPermitted === null) return "waiting";
    if (!isPermitted) return "permissionDenied";
    return radio === "ready" && isLocationOff ? "locationOff" : radio;
  }

  async function recheck(): Promise<void> {
    isPermitted = await hasBluetoothPermissions();
    // Only a scan can tell whether location is still off.
    isLocationOff = false;
    watchers.notify(current());
  }

  return {
    recheck,

    watch: (listener: (availability: BluetoothAvailability) => void) => {
      const stopListening = watchers.add(listener);
      const subscription = manager().onStateChange((state) => {
        radioState = state;
        listener(current());
      }, true);
      return () => {
        stopListening();
        subscription.remove();
      };
    },

    request: async () => {
      await askForBluetoothPermissions();
      await recheck();
    },

    markLocationOff(): void {
      isLocationOff = true;
      watchers.notify(current());
    },
  };
}
