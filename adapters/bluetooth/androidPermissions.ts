import { type Permission, PermissionsAndroid, Platform } from "react-native";

const ANDROID_12 = 31;

/** None on iOS, which asks by itself and reports a refusal as a state of the radio. */
function neededPermissions(): Permission[] {
  if (Platform.OS !== "android") return [];
  return Platform.Version >= ANDROID_12
    ? ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]
    : ["android.permission.ACCESS_FINE_LOCATION"];
}

export async function hasBluetoothPermissions(): Promise<boolean> {
  const granted = await Promise.all(
    neededPermissions().map((name) => PermissionsAndroid.check(name)),
  );
  return granted.every(Boolean);
}

/** Before Android 12 only a scan needs the user's permission, and a link needs none. */
export async function mayConnect(): Promise<boolean> {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_12) return true;
  return PermissionsAndroid.check("android.permission.BLUETOOTH_CONNECT");
}

export async function askForBluetoothPermissions(): Promise<void> {
  if (await hasBluetoothPermissions()) return;
  await PermissionsAndroid.requestMultiple(neededPermissions());
}
