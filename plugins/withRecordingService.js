const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE = "com.asterinet.react.bgactions.RNBackgroundActionsTask";

/** Android 14 wants each foreground service's type declared, which its library leaves to the app. */
module.exports = function withRecordingService(config) {
  return withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $["android:name"] !== SERVICE);
    const attributes = {
      "android:name": SERVICE,
      "android:exported": "false",
      "android:foregroundServiceType": "connectedDevice",
    };
    application.service = [...others, { $: attributes }];
    return manifest;
  });
};
