import { BleErrorCode, State } from "react-native-ble-plx";

import { createBleTransport } from "@/adapters/bluetooth/transport";
import { INSTRUMENT_SERVICE } from "@/protocol/gatt";

import { CONNECT, describeOn, SCAN, setUpAndroid } from "./platform";
import { settle, setUpTransport } from "./standInManager";

jest.useFakeTimers();
beforeEach(() => void setUpAndroid());

async function watch(state = State.PoweredOn) {
  const { radio, transport } = setUpTransport(state);
  const onChange = jest.fn();
  const stop = transport.watchAvailability(onChange);
  await transport.requestPermission();
  await settle();
  return { radio, transport, onChange, stop };
}

it("makes no manager before first use, since making one prompts the user on iOS", () => {
  const createManager = jest.fn();

  createBleTransport(createManager);

  expect(createManager).not.toHaveBeenCalled();
});

it.each([
  [State.PoweredOn, "ready"],
  [State.PoweredOff, "off"],
  [State.Unknown, "waiting"],
  [State.Resetting, "waiting"],
  [State.Unauthorized, "permissionDenied"],
  [State.Unsupported, "unsupported"],
])("reports the radio's state %s as %s", async (state, availability) => {
  const { onChange } = await watch(state);

  expect(onChange).toHaveBeenLastCalledWith(availability);
});

it("reports Bluetooth being turned off", async () => {
  const { radio, onChange } = await watch();

  radio.setState(State.PoweredOff);

  expect(onChange).toHaveBeenLastCalledWith("off");
});

it("reports nothing to a watcher that has left", async () => {
  const { radio, onChange, stop } = await watch();

  stop();
  radio.setState(State.PoweredOff);

  expect(onChange).not.toHaveBeenCalledWith("off");
});

describeOn("iOS", () => {
  it("asks for none of Android's permissions", async () => {
    const { asked } = setUpAndroid({ granted: [] });

    await watch();

    expect(asked).toEqual([]);
  });
});

describeOn("Android", () => {
  it("asks for nearby devices from Android 12 on", async () => {
    const { asked } = setUpAndroid({ apiLevel: 31, granted: [] });

    await watch();

    expect(asked).toEqual([SCAN, CONNECT]);
  });

  it("asks for location up to Android 11", async () => {
    const { asked } = setUpAndroid({ apiLevel: 30, granted: [] });

    await watch();

    expect(asked).toEqual(["android.permission.ACCESS_FINE_LOCATION"]);
  });

  it("does not ask for permissions that it holds", async () => {
    const { asked } = setUpAndroid();

    await watch();

    expect(asked).toEqual([]);
  });

  it("reports a refusal, although the radio says that it is on", async () => {
    setUpAndroid({ granted: [], allows: false });

    const { onChange } = await watch();

    expect(onChange).toHaveBeenLastCalledWith("permissionDenied");
  });

  it("is not ready while the user has yet to answer", async () => {
    setUpAndroid({ granted: [], allows: false });

    const { onChange } = await watch();

    expect(onChange).not.toHaveBeenCalledWith("ready");
  });

  it("notices a permission given in the system's settings", async () => {
    const { held } = setUpAndroid({ granted: [], allows: false });
    const { transport, onChange } = await watch();

    held.add(SCAN).add(CONNECT);
    await transport.recheckAvailability();

    expect(onChange).toHaveBeenLastCalledWith("ready");
  });

  async function scanWithLocationOff() {
    const watching = await watch();
    watching.transport.scan(INSTRUMENT_SERVICE, jest.fn(), jest.fn());
    watching.radio.failScan(BleErrorCode.LocationServicesDisabled);
    return watching;
  }

  it("learns from a scan that location services are off", async () => {
    const { onChange } = await scanWithLocationOff();

    expect(onChange).toHaveBeenLastCalledWith("locationOff");
  });

  it("allows another scan once the user is back from the location settings", async () => {
    const { transport, onChange } = await scanWithLocationOff();

    await transport.recheckAvailability();

    expect(onChange).toHaveBeenLastCalledWith("ready");
  });
});
