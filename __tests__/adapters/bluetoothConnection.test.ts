import { BleErrorCode, State } from "react-native-ble-plx";

import { CHARACTERISTICS } from "@/protocol/gatt";

import { describeOn, setUpAndroid } from "./platform";
import { bleError, never, PROBE_ID, settle, setUpTransport } from "./standInManager";

const { command, readings } = CHARACTERISTICS;

let radio, manager, transport, onDropped;

jest.useFakeTimers();
beforeEach(() => {
  setUpAndroid();
  ({ radio, manager, transport } = setUpTransport());
  onDropped = jest.fn();
});

function connect({ refreshServices = false } = {}) {
  return transport.connect(PROBE_ID, { timeoutMs: 8000, refreshServices, onDropped });
}

async function reasonForFailedConnect() {
  const outcome = connect().catch((failure) => failure.reason);
  await jest.runAllTimersAsync();
  return outcome;
}

async function connectAndSubscribe() {
  const connection = await connect();
  const onBytes = jest.fn();
  connection.subscribe(readings, onBytes);
  return { connection, onBytes };
}

describe("connecting", () => {
  it("times out on an instrument that is out of range", async () => {
    radio.isInRange = false;

    expect(await reasonForFailedConnect()).toBe("timedOut");
  });

  it("is unavailable while Bluetooth is off", async () => {
    radio.setState(State.PoweredOff);

    expect(await reasonForFailedConnect()).toBe("unavailable");
  });

  it("reports Android's error 133 as a plain failure", async () => {
    manager.connectToDevice = () =>
      Promise.reject(bleError(BleErrorCode.DeviceConnectionFailed, 133));

    expect(await reasonForFailedConnect()).toBe("failed");
  });

  it("times out on a discovery that never ends", async () => {
    manager.discoverAllServicesAndCharacteristicsForDevice = never;

    expect(await reasonForFailedConnect()).toBe("timedOut");
  });

  it("closes a link whose discovery failed", async () => {
    manager.discoverAllServicesAndCharacteristicsForDevice = never;

    await reasonForFailedConnect();

    expect(radio.isLinked).toBe(false);
  });

  it("does not take a failed attempt for a dropped link", async () => {
    radio.isInRange = false;

    await reasonForFailedConnect();

    expect(onDropped).not.toHaveBeenCalled();
  });

  it("discards the cached services when asked to", async () => {
    jest.spyOn(manager, "connectToDevice");

    await connect({ refreshServices: true });

    expect(manager.connectToDevice).toHaveBeenCalledWith(PROBE_ID, {
      timeout: 8000,
      refreshGatt: "OnConnected",
    });
  });

  describeOn("Android", () => {
    it("is unavailable without the permission from Android 12 on", async () => {
      setUpAndroid({ apiLevel: 31, granted: [] });

      expect(await reasonForFailedConnect()).toBe("unavailable");
    });

    it("needs no permission up to Android 11", async () => {
      setUpAndroid({ apiLevel: 30, granted: [] });

      await connect();

      expect(radio.isLinked).toBe(true);
    });
  });
});

describe("the size of a write", () => {
  it.each([
    [20, 23],
    [182, 185],
    [512, 517],
  ])("is %i bytes at an MTU of %i", async (bytes, mtu) => {
    radio.mtu = mtu;

    expect((await connect()).maxPayloadBytes).toBe(bytes);
  });

  it("is 20 bytes with an instrument that refuses a larger MTU", async () => {
    manager.requestMTUForDevice = () =>
      Promise.reject(bleError(BleErrorCode.DeviceMTUChangeFailed));

    expect((await connect()).maxPayloadBytes).toBe(20);
  });
});

describe("an open link", () => {
  it("decodes what it reads from base64", async () => {
    const connection = await connect();
    radio.value = "AQL/";

    expect(await connection.read(command)).toEqual(Uint8Array.of(1, 2, 255));
  });

  it("reads a missing value as no bytes", async () => {
    const connection = await connect();

    expect(await connection.read(command)).toHaveLength(0);
  });

  it("encodes what it writes as base64", async () => {
    const connection = await connect();

    await connection.write(command, Uint8Array.of(1, 2, 255));

    expect(radio.value).toBe("AQL/");
  });

  it("hands on each notification as bytes", async () => {
    const { onBytes } = await connectAndSubscribe();

    radio.notify("AQL/");

    expect(onBytes).toHaveBeenCalledWith(Uint8Array.of(1, 2, 255));
  });

  it("reads the signal's strength", async () => {
    const connection = await connect();

    expect(await connection.readRssi()).toBe(-61);
  });
});

describe("the end of a link", () => {
  it("is reported once, although the event and the monitor both tell of it", async () => {
    await connectAndSubscribe();

    radio.endLink();
    await settle();

    expect(onDropped).toHaveBeenCalledTimes(1);
  });

  it("is reported when Bluetooth is turned off", async () => {
    await connect();

    radio.setState(State.PoweredOff);
    await settle();

    expect(onDropped).toHaveBeenCalledTimes(1);
  });

  it("is reported when a monitor fails", async () => {
    await connectAndSubscribe();

    radio.failMonitors(BleErrorCode.CharacteristicNotifyChangeFailed);
    await settle();

    expect(onDropped).toHaveBeenCalledTimes(1);
  });

  it("is not reported after our own disconnect", async () => {
    const { connection } = await connectAndSubscribe();

    await connection.disconnect();
    await settle();

    expect(onDropped).not.toHaveBeenCalled();
  });

  it("leaves no listener behind", async () => {
    await connectAndSubscribe();

    radio.endLink();
    await settle();

    expect([...radio.stateListeners, ...radio.disconnectListeners]).toEqual([]);
  });

  it("does not wait for ever on a cancel that gets no answer", async () => {
    const connection = await connect();
    manager.cancelDeviceConnection = never;

    const disconnecting = connection.disconnect();
    await jest.runAllTimersAsync();

    await expect(disconnecting).resolves.toBeUndefined();
  });

  it("is followed by a fresh discovery on the next link", async () => {
    await connect();
    radio.endLink();
    await settle();

    await connect();

    expect(radio.isDiscovered).toBe(true);
  });
});
