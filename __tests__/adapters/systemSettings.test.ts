import { openSettings, sendIntent } from "expo-linking";

import { systemSettings } from "@/adapters/systemSettings";

import { describeOn } from "./platform";

jest.mock("expo-linking", () => ({
  openSettings: jest.fn(() => Promise.resolve()),
  sendIntent: jest.fn(() => Promise.resolve()),
}));

beforeEach(() => jest.clearAllMocks());

it("opens the app's own settings", async () => {
  await systemSettings.openForApp();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describeOn("iOS", () => {
  it("opens the settings to enable Bluetooth", async () => {
    await systemSettings.enableBluetooth();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describeOn("Android", () => {
  it("asks the system to enable Bluetooth", async () => {
    await systemSettings.enableBluetooth();

    expect(sendIntent.mock.calls).toEqual([["android.bluetooth.adapter.action.REQUEST_ENABLE"]]);
  });

  it("opens the Bluetooth settings when that request fails", async () => {
    sendIntent.mockRejectedValueOnce(new Error("No activity handles it"));

    await systemSettings.enableBluetooth();

    expect(sendIntent).toHaveBeenLastCalledWith("android.settings.BLUETOOTH_SETTINGS");
  });

  it("opens the location settings", async () => {
    await systemSettings.openLocation();

    expect(sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
  });
});
