const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const withAndroidResource = require("./withAndroidResource");

const SERVICE = "com.asterinet.react.bgactions.RNBackgroundActionsTask";

/** The notice needs an icon of its own: an adaptive one crashes Android 8.0's status bar. */
const ICON = "ic_recording";

function declareService(manifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
  const others = (application.service ?? []).filter(({ $ }) => $["android:name"] !== SERVICE);
  const attributes = {
    "android:name": SERVICE,
    "android:exported": "false",
    "android:foregroundServiceType": "connectedDevice",
    // Resource shrinking would remove an icon that only JavaScript names.
    "android:icon": `@drawable/${ICON}`,
  };
  application.service = [...others, { $: attributes }];
  return manifest;
}

/** Android 14 wants each foreground service's type declared, which its library leaves to the app. */
module.exports = function withRecordingService(config) {
  const withIcon = withAndroidResource(config, { type: "drawable", name: ICON });
  return withAndroidManifest(withIcon, declareService);
};
