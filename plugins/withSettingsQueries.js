const { withAndroidManifest } = require("expo/config-plugins");

/** The pages that adapters/systemSettings.ts opens. */
const ACTIONS = [
  "android.bluetooth.adapter.action.REQUEST_ENABLE",
  "android.settings.BLUETOOTH_SETTINGS",
  "android.settings.LOCATION_SOURCE_SETTINGS",
];

function declareQueries(manifest) {
  const [queries] = manifest.modResults.manifest.queries;
  const others = (queries.intent ?? []).filter(
    ({ action }) => !ACTIONS.includes(action?.[0].$["android:name"]),
  );
  const ours = ACTIONS.map((name) => ({ action: [{ $: { "android:name": name } }] }));
  queries.intent = [...others, ...ours];
  return manifest;
}

/**
 * React Native sends only an intent that it can resolve, and from Android 11 on, a vendor's
 * settings app can be hidden from an app that has not declared it.
 */
module.exports = function withSettingsQueries(config) {
  return withAndroidManifest(config, declareQueries);
};
