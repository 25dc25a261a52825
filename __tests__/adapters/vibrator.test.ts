import { notificationAsync } from "expo-haptics";
import { AppState, Vibration } from "react-native";

import { vibrator } from "@/adapters/vibrator";

import { describeOn } from "./platform";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Vibration, "vibrate").mockReturnValue();
});

function vibrateWhile(appState) {
  AppState.currentState = appState;
  vibrator.vibrate();
}

it.each(["active", "background"])("buzzes once while the app's state is %s", (appState) => {
  vibrateWhile(appState);

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

describeOn("iOS", () => {
  it("adds the error haptic while the app is in front", () => {
    vibrateWhile("active");

    expect(notificationAsync).toHaveBeenCalledWith("error");
  });

  it("plays no haptic in the background", () => {
    vibrateWhile("background");

    expect(notificationAsync).not.toHaveBeenCalled();
  });
});

describeOn("Android", () => {
  it("plays no haptic, which would replace the buzz", () => {
    vibrateWhile("active");

    expect(notificationAsync).not.toHaveBeenCalled();
  });
});
