import { BleErrorCode, ScanMode } from "react-native-ble-plx";

import { INSTRUMENT_SERVICE } from "@/protocol/gatt";

import { bleError, PROBE_ID, settle, setUpTransport } from "./standInManager";

jest.useFakeTimers();

function scan({ radio, transport } = setUpTransport()) {
  const onResult = jest.fn();
  const onFailure = jest.fn();
  const stop = transport.scan(INSTRUMENT_SERVICE, onResult, onFailure);
  return { radio, transport, onResult, onFailure, stop };
}

it("scans only for the given service", () => {
  const { radio } = scan();

  expect(radio.scans[0].uuids).toEqual([INSTRUMENT_SERVICE]);
});

it("asks for every advertisement without delay", () => {
  const { radio } = scan();

  expect(radio.scans[0].options).toEqual({ scanMode: ScanMode.LowLatency, allowDuplicates: true });
});

it("decodes the manufacturer data from base64", () => {
  const { radio, onResult } = scan();

  radio.advertise({ rssi: -58, manufacturerData: "//8B" });

  expect(onResult).toHaveBeenCalledWith({
    bleId: PROBE_ID,
    rssi: -58,
    manufacturerData: Uint8Array.of(0xff, 0xff, 0x01),
  });
});

it("passes on a result that has no manufacturer data yet", () => {
  const { radio, onResult } = scan();

  radio.advertise({ rssi: -58, manufacturerData: null });

  expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ manufacturerData: null }));
});

it("takes an RSSI of 127 as unknown", () => {
  const { radio, onResult } = scan();

  radio.advertise({ rssi: 127, manufacturerData: null });

  expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ rssi: null }));
});

it("leaves no scan running once stopped", () => {
  const { radio, stop } = scan();

  stop();

  expect(radio.scans).toHaveLength(0);
});

it("ends a running scan before starting another", () => {
  const first = scan();

  const { radio } = scan(first);

  expect(radio.scans).toHaveLength(1);
});

it("reports a failure that arrives through the listener", () => {
  const { radio, onFailure } = scan();

  radio.failScan(BleErrorCode.ScanStartFailed);

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ reason: "failed" }));
});

it("reports a start that is rejected", async () => {
  const bluetooth = setUpTransport();
  bluetooth.manager.startDeviceScan = () =>
    Promise.reject(bleError(BleErrorCode.BluetoothPoweredOff));

  const { onFailure } = scan(bluetooth);
  await settle();

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ reason: "unavailable" }));
});
