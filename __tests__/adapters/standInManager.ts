import { Platform } from "react-native";
import { BleError, BleErrorCode, State } from "react-native-ble-plx";

import { createBleTransport } from "@/adapters/bluetooth/transport";

export const PROBE_ID = "C4:7F:51:00:12:34";

export const bleError = (errorCode, androidErrorCode = null) =>
  new BleError({ errorCode, androidErrorCode }, {});

export const never = () => new Promise(() => undefined);

/** Lets whatever has been answered run to its end. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function createRadio(state) {
  const radio = {
    state,
    isInRange: true,
    isLinked: false,
    isDiscovered: false,
    mtu: 185,
    value: null,
    scans: [],
    stateListeners: new Set(),
    disconnectListeners: new Set(),
    monitors: new Set(),

    setState(next) {
      radio.state = next;
      for (const listener of radio.stateListeners) listener(next);
    },
    advertise(device) {
      for (const { listener } of radio.scans) listener(null, { id: PROBE_ID, ...device });
    },
    failScan(errorCode) {
      for (const { listener } of radio.scans) listener(bleError(errorCode), null);
    },
    notify(value) {
      for (const monitor of radio.monitors) monitor(null, { value });
    },
    failMonitors(errorCode) {
      for (const monitor of radio.monitors) {
        radio.monitors.delete(monitor);
        monitor(bleError(errorCode), null);
      }
    },
    /** The event never says why, and services and monitors go with the link. */
    endLink() {
      radio.isLinked = false;
      radio.isDiscovered = false;
      for (const listener of radio.disconnectListeners) listener(null, { id: PROBE_ID });
      radio.failMonitors(BleErrorCode.DeviceDisconnected);
    },
  };
  return radio;
}

/** The part of react-native-ble-plx that the adapter uses, with the quirks of its native halves. */
function createManager(radio) {
  function requireLink() {
    if (!radio.isLinked) throw bleError(BleErrorCode.DeviceNotConnected);
  }

  function requireServices() {
    requireLink();
    if (!radio.isDiscovered) throw bleError(BleErrorCode.ServiceNotFound);
  }

  async function timeOut(timeout) {
    await (timeout ? new Promise((resolve) => setTimeout(resolve, timeout)) : never());
    radio.endLink();
    const { OperationCancelled, OperationTimedOut } = BleErrorCode;
    throw bleError(Platform.OS === "android" ? OperationCancelled : OperationTimedOut);
  }

  const manager = {
    state: async () => radio.state,
    onDeviceDisconnected: (_id, listener) => listen(radio.disconnectListeners, listener),

    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) void manager.state().then(listener);
      return listen(radio.stateListeners, listener);
    },

    async startDeviceScan(uuids, options, listener) {
      radio.scans.push({ uuids, options, listener });
    },

    /** It knows only the latest scan. */
    async stopDeviceScan() {
      radio.scans.pop();
    },

    async connectToDevice(id, { timeout, requestMTU }) {
      if (!radio.isInRange) await timeOut(timeout);
      radio.isLinked = true;
      if (requestMTU && Platform.OS === "android") await manager.requestMTUForDevice(id);
    },

    async cancelDeviceConnection() {
      requireLink();
      radio.endLink();
    },

    async discoverAllServicesAndCharacteristicsForDevice() {
      requireLink();
      radio.isDiscovered = true;
    },

    async requestMTUForDevice() {
      requireLink();
      return { mtu: radio.mtu };
    },

    async readRSSIForDevice() {
      requireLink();
      return { rssi: -61 };
    },

    async readCharacteristicForDevice() {
      requireServices();
      return { value: radio.value };
    },

    async writeCharacteristicWithResponseForDevice(_id, _serviceUuid, _uuid, value) {
      requireServices();
      radio.value = value;
    },

    monitorCharacteristicForDevice(_id, _serviceUuid, _uuid, monitor) {
      radio.monitors.add(monitor);
      function remove() {
        if (radio.monitors.delete(monitor))
          monitor(bleError(BleErrorCode.OperationCancelled), null);
      }
      return { remove };
    },
  };
  return manager;
}

/** The real adapter over a stand-in manager, and the radio through which a test steers it. */
export function setUpTransport(state = State.PoweredOn) {
  const radio = createRadio(state);
  const manager = createManager(radio);
  return { radio, manager, transport: createBleTransport(() => manager) };
}
