import { execFileSync } from "node:child_process";
import path from "node:path";

const ROOT = path.join(__dirname, "../..");

function readJsonFrom(program, ...args) {
  const output = execFileSync(process.execPath, [require.resolve(program), ...args, "--json"], {
    cwd: ROOT,
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  return JSON.parse(output);
}

const nameOf = ({ $ }) => $["android:name"].replace("android.permission.", "");

let config, manifest, application, infoPlist;

beforeAll(() => {
  config = readJsonFrom("expo/bin/cli", "config", "--type", "introspect");
  const { android, ios } = config._internal.modResults;
  manifest = android.manifest.manifest;
  [application] = manifest.application;
  infoPlist = ios.infoPlist;
});

describe("Android's manifest", () => {
  it("holds only the permissions that the app uses", () => {
    const kept = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");

    expect(kept.map(nameOf).sort()).toEqual([
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_CONNECTED_DEVICE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  it.each(["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"])(
    "keeps a library from adding %s",
    (name) => {
      const permission = manifest["uses-permission"].find((entry) => nameOf(entry) === name);

      expect(permission.$["tools:node"]).toBe("remove");
    },
  );

  it("asks for location only up to Android 11", () => {
    const limits = manifest["uses-permission-sdk-23"].map((entry) => [
      nameOf(entry),
      entry.$["android:maxSdkVersion"],
    ]);

    expect(Object.fromEntries(limits)).toEqual({
      ACCESS_COARSE_LOCATION: "30",
      ACCESS_FINE_LOCATION: "30",
    });
  });

  it("declares that scans never serve to locate the user", () => {
    const scan = manifest["uses-permission"].find((entry) => nameOf(entry) === "BLUETOOTH_SCAN");

    expect(scan.$["android:usesPermissionFlags"]).toBe("neverForLocation");
  });

  it("requires Bluetooth Low Energy", () => {
    expect(manifest["uses-feature"]).toContainEqual({
      $: { "android:name": "android.hardware.bluetooth_le", "android:required": "true" },
    });
  });

  it("declares recording as a private connected-device service", () => {
    expect(application.service[0].$).toMatchObject({
      "android:name": "com.asterinet.react.bgactions.RNBackgroundActionsTask",
      "android:exported": "false",
      "android:foregroundServiceType": "connectedDevice",
    });
  });

  it("names the notice's icon, so that shrinking keeps it", () => {
    expect(application.service[0].$["android:icon"]).toBe("@drawable/ic_recording");
  });

  it.each([
    "android.bluetooth.adapter.action.REQUEST_ENABLE",
    "android.settings.BLUETOOTH_SETTINGS",
    "android.settings.LOCATION_SOURCE_SETTINGS",
  ])("lets the app find the page for %s", (name) => {
    const actions = manifest.queries[0].intent.flatMap(({ action }) => action);

    expect(actions.map(nameOf)).toContain(name);
  });

  it("turns cloud backups off", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  it("names the rules against phone-to-phone transfer", () => {
    expect(application.$["android:dataExtractionRules"]).toBe("@xml/data_extraction_rules");
  });
});

describe("the iOS app", () => {
  const purposeIn = (language) => config.locales[language].ios.NSBluetoothAlwaysUsageDescription;

  it("runs in the background only for Bluetooth", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["bluetooth-central"]);
  });

  it("requires Bluetooth Low Energy", () => {
    expect(infoPlist.UIRequiredDeviceCapabilities).toContain("bluetooth-le");
  });

  it.each(["en", "fr", "es", "de"])("explains its use of Bluetooth in %s", (language) => {
    expect(purposeIn(language)).toMatch(/^Sightglass .*Bluetooth/);
  });

  it("gives the English explanation in any other language", () => {
    expect(infoPlist.NSBluetoothAlwaysUsageDescription).toBe(purposeIn("en"));
  });

  it("supports tablets", () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  it("links the module that keeps the records out of iCloud", () => {
    const { modules } = readJsonFrom("expo/bin/autolinking", "resolve", "--platform", "apple");

    const subscribers = modules.flatMap(({ appDelegateSubscribers }) => appDelegateSubscribers);

    expect(subscribers).toContain("ICloudExclusionSubscriber");
  });
});
