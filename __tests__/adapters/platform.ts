import { PermissionsAndroid, Platform } from "react-native";

export const SCAN = "android.permission.BLUETOOTH_SCAN";
export const CONNECT = "android.permission.BLUETOOTH_CONNECT";

/** Declares tests that exist in only one of the two platforms' projects. */
export function describeOn(system, tests) {
  if (Platform.OS === system.toLowerCase()) describe(`on ${system}`, tests);
}

/** Stands in for Android's version and permissions, and for its user's answer to a prompt. */
export function setUpAndroid({ apiLevel = 34, granted = [SCAN, CONNECT], allows = true } = {}) {
  const held = new Set(granted);
  const asked = [];

  function answer(name) {
    asked.push(name);
    if (allows) held.add(name);
    return allows ? "granted" : "denied";
  }

  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, "check").mockImplementation(async (name) => held.has(name));
  jest.spyOn(PermissionsAndroid, "request").mockImplementation(async (name) => answer(name));
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(async (names) =>
      Object.fromEntries(names.map((name) => [name, answer(name)])),
    );
  return { held, asked };
}
