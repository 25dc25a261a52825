export interface Characteristic {
  serviceUuid: string;
  uuid: string;
}

const standardUuid = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;
const profileUuid = (short: string) => `7c5a${short}-3b1e-4f6d-9a42-d18e60c5b7f3`;

export const INSTRUMENT_SERVICE = profileUuid("0001");
const DEVICE_INFORMATION_SERVICE = standardUuid("180a");
const BATTERY_SERVICE = standardUuid("180f");

export const CHARACTERISTICS = {
  model: { serviceUuid: DEVICE_INFORMATION_SERVICE, uuid: standardUuid("2a24") },
  serial: { serviceUuid: DEVICE_INFORMATION_SERVICE, uuid: standardUuid("2a25") },
  firmwareVersion: { serviceUuid: DEVICE_INFORMATION_SERVICE, uuid: standardUuid("2a26") },
  battery: { serviceUuid: BATTERY_SERVICE, uuid: standardUuid("2a19") },
  readings: { serviceUuid: INSTRUMENT_SERVICE, uuid: profileUuid("0002") },
  command: { serviceUuid: INSTRUMENT_SERVICE, uuid: profileUuid("0003") },
  reply: { serviceUuid: INSTRUMENT_SERVICE, uuid: profileUuid("0004") },
  firmwareData: { serviceUuid: INSTRUMENT_SERVICE, uuid: profileUuid("0005") },
} satisfies Record<string, Characteristic>;

/** Firmware often pads its strings to a fixed length with zeros. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes).replaceAll("\0", "").trim();
}

/** Null when the instrument does not know. */
export function decodeBatteryPercent([percent]: Uint8Array): number | null {
  return percent !== undefined && percent <= 100 ? percent : null;
}
