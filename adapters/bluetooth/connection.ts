import { fromByteArray, toByteArray } from "base64-js";
import { type BleManager, State, type Subscription } from "react-native-ble-plx";

import { TIMEOUTS_MS } from "@/constants/timeouts";
import { type BleConnection, BleFailure, type ConnectOptions } from "@/ports/bleTransport";
import { withDeadline } from "@/utils/deadline";
import { clamp } from "@/utils/statistics";

import { mayConnect } from "./androidPermissions";
import { toBleFailure } from "./failures";

const DEFAULT_MTU = 23;
const WANTED_MTU = 247;
const ATT_HEADER_BYTES = 3;
const PAYLOAD_BYTES = { least: 20, most: 512 };

const timedOut = () => new BleFailure("timedOut");

function rethrow(error: unknown): never {
  throw toBleFailure(error);
}

/** Rejecting only means that the link was gone already, which is what we want. */
async function cancel(manager: BleManager, bleId: string): Promise<void> {
  const cancelling = manager.cancelDeviceConnection(bleId);
  await withDeadline(cancelling, TIMEOUTS_MS.command, timedOut).catch(() => undefined);
}

/** Asked on its own: as an option of the connect, a refusal would cost the link on Android. */
async function negotiateMtu(manager: BleManager, bleId: string): Promise<number> {
  try {
    return (await manager.requestMTUForDevice(bleId, WANTED_MTU)).mtu;
  } catch {
    return DEFAULT_MTU;
  }
}

/** Returns the MTU. Services are discovered every time: a disconnect discards them. */
async function establish(manager: BleManager, bleId: string, options: ConnectOptions) {
  if ((await manager.state()) !== State.PoweredOn) throw new BleFailure("unavailable");
  if (!(await mayConnect())) throw new BleFailure("unavailable");
  try {
    await manager.connectToDevice(bleId, {
      timeout: options.timeoutMs,
      ...(options.refreshServices && { refreshGatt: "OnConnected" }),
    });
    const discovery = manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
    await withDeadline(discovery, TIMEOUTS_MS.connect, timedOut);
    return await withDeadline(negotiateMtu(manager, bleId), TIMEOUTS_MS.command, timedOut);
  } catch (error) {
    await cancel(manager, bleId);
    throw toBleFailure(error);
  }
}

export async function openConnection(
  manager: BleManager,
  bleId: string,
  options: ConnectOptions,
): Promise<BleConnection> {
  const mtu = await establish(manager, bleId, options);
  let isOpen = true;

  // Disconnect events also follow failed connects and our own cancels, so we listen only in between.
  const subscriptions: Subscription[] = [
    manager.onDeviceDisconnected(bleId, () => void drop()),
    manager.onStateChange((state) => {
      if (state !== State.PoweredOn) void drop();
    }),
  ];

  async function disconnect(): Promise<void> {
    if (!isOpen) return;
    isOpen = false;
    for (const subscription of subscriptions) subscription.remove();
    await cancel(manager, bleId);
  }

  async function drop(): Promise<void> {
    if (!isOpen) return;
    await disconnect();
    options.onDropped();
  }

  return {
    maxPayloadBytes: clamp(mtu - ATT_HEADER_BYTES, PAYLOAD_BYTES.least, PAYLOAD_BYTES.most),
    disconnect,
    readRssi: async () => (await manager.readRSSIForDevice(bleId).catch(rethrow)).rssi,

    async read({ serviceUuid, uuid }) {
      const { value } = await manager
        .readCharacteristicForDevice(bleId, serviceUuid, uuid)
        .catch(rethrow);
      return toByteArray(value ?? "");
    },

    async write({ serviceUuid, uuid }, bytes) {
      const value = fromByteArray(bytes);
      await manager
        .writeCharacteristicWithResponseForDevice(bleId, serviceUuid, uuid, value)
        .catch(rethrow);
    },

    subscribe({ serviceUuid, uuid }, listener) {
      if (!isOpen) return;
      subscriptions.push(
        manager.monitorCharacteristicForDevice(
          bleId,
          serviceUuid,
          uuid,
          (error, characteristic) => {
            // A monitor that failed stays dead, and only a new link brings it back.
            if (error) void drop();
            else if (characteristic?.value) listener(toByteArray(characteristic.value));
          },
        ),
      );
    },
  };
}
