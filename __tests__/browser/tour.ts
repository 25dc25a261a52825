/* A walk through every screen and state. Each part calls `look` wherever there is something to see. */

async function emptyTabs({ t, tab, sees, simulate }, look) {
  for (const name of ["live", "campaigns", "directory", "instruments"]) {
    await tab(name);
    await look(`empty-${name}`);
  }
  await simulate("permissionDenied");
  await sees(t("bluetooth.permissionDenied.title"));
  await look("permission-denied");
  await simulate("ready", "Add sample data");
  await sees("Sample data added");
}

async function instrumentScreens({ t, connect, press, type, back, sees, simulate }, look) {
  await connect("240117", "240562", "240731");
  await look("instruments");
  await press(t("instruments.detailsOf", { name: `${t("kinds.manifold")} 240117` }));
  await look("instrument");

  await press(t("parameters.title"));
  await type(t("parameters.roles.autoOff"), "17");
  await press(t("common.save"));
  await look("parameters");
  await back();

  await press(t("alarms.title"));
  await type(t("alarms.sides.low"), "50");
  await type(t("alarms.sides.high"), "40");
  await press(t("common.save"));
  await look("alarms");
  await type(t("alarms.sides.low"), "");
  await press(t("common.save"));
  await sees(t("alarms.saved"));
  await back();

  await press(t("lock.title"));
  await type(t("lock.code"), "0000");
  await press(t("lock.lock"));
  await look("lock");
  await back();

  await simulate("offline");
  await press(t("firmware.title"));
  await sees(t("problems.feedOffline"));
  await look("firmware-offline");
  await simulate("working");
  await press(t("common.retry"));
  await press(t("firmware.update"));
  await sees(t("firmware.steps.transferring"));
  await look("firmware");
  await sees(t("firmware.updated"));
  await back();
  await back();
}

async function liveScreens({ t, tab, press, choose, sheetGone }, look) {
  await tab("live");
  await look("live-asking");
  await press(new RegExp(`^${t("positions.returnAir")}$`));
  await press(t("refrigerant.title"));
  await look("refrigerants");
  await choose("R-410A");
  await sheetGone();
  await press(t("positions.lowSide"));
  await look("channel-sheet");
  await press(t("common.close"));
  await sheetGone();
  await look("live");
}

async function recordingScreens({ t, press, choose, type, back, sheetGone, simulate }, look) {
  await press(t("recording.start"));
  await press(t("job.customer"));
  await choose("Harbour Bakery");
  await press(t("job.equipment"));
  await choose("Rooftop unit 2");
  await type(t("recording.interval"), "1");
  await look("start-recording");
  await press(t("common.start"));
  await sheetGone();
  await back();

  await simulate(["T2 value", "43"], "SG-H1 240562", "away", "SG-V1 240731", "sensor fault");
  await look("live-in-trouble");
  await simulate("SG-V1 240731", "sensor fault", "SG-M4 240117", ["T2 value", ""], "back in range");
  await press(t("recording.title"));
  await look("recording");
  await press(t("recording.stop"));
  await look("campaign");
  await press(t("exports.title"));
  await look("export");
  await press(t("common.close"));
  await sheetGone();
  await press(t("campaigns.edit"));
  await look("edit-campaign");
  await back();
  await back();
}

async function checkScreens({ t, press, back, sees, sheetGone, simulate }, look) {
  async function begin(kind, scenario) {
    await simulate(scenario);
    await press(t("checks.button"));
    await press(t(`checks.kinds.${kind}`));
    await sheetGone();
    await press(t("job.sameAsLast"));
    await look(`${kind}-setup`);
    await press(t("common.start"));
  }

  await begin("evacuation", "Leaking under vacuum");
  await look("evacuation-pull-down");
  await sees(t("checks.evacuation.isolateNow", { limit: `500 ${t("units.microns")}` }));
  await press(t("checks.pumpIsolated"));
  await sees(t("checks.evacuation.overLimit"));
  await look("evacuation-hold");
  await press(t("checks.stopEarly"));
  await look("evacuation-result");
  await back();

  await begin("tightness", "Tight but cooling");
  await press(t("checks.startHold"));
  await sees(new RegExp(t("recording.timeLeft", { time: "1:4." })));
  await look("tightness-hold");
  await press(t("checks.stopEarly"));
  await press(t("checks.stopEarly"));
  await sees(t("statistics.title"));
  await back();

  await begin("charge", "Healthy");
  await look("charge");
  await press(t("recording.stop"));
}

async function certificateScreens({ t, tab, press, choose, back, sign, sheetGone }, look) {
  await press(t("certificates.generate"));
  await look("new-certificate");
  await press(t("certificates.sign"));
  await sign();
  await look("signature");
  await press(t("certificates.issue"));
  await sheetGone();
  await look("certificate");
  await back();
  await back();
  await tab("campaigns");
  await look("campaigns");
  await choose(t("certificates.title"));
  await look("certificates");
}

async function directoryScreens({ t, tab, press, choose, back }, look) {
  await tab("directory");
  await look("customers");
  await press(t("directory.customers.add"));
  await press(t("common.save"));
  await look("edit-customer");
  await back();
  await press("Harbour Bakery");
  await look("customer");
  await press("Rooftop unit 2");
  await look("equipment");
  await press(t("common.edit"));
  await look("edit-equipment");
  for (let screen = 0; screen < 3; screen++) await back();
  await choose(t("directory.operators.title"));
  await press("Sample Technician");
  await look("edit-operator");
  await back();
}

async function settingsScreens({ t, tab, press, back, sees, download, upload }, look) {
  await tab("settings");
  await look("settings");
  for (const row of ["settings.letterhead", "settings.altitude", "about.title"]) {
    await press(t(row));
    await look(row);
    await back();
  }
  await press(t("backup.title"));
  await look("backup");
  const file = await download(t("backup.export"));
  await press(t("common.yes"));
  await upload(t("backup.import"), file);
  await look("import");
  await press(t("backup.confirm"));
  await sees(t("backup.imported"));
}

export const TOUR = [
  emptyTabs,
  instrumentScreens,
  liveScreens,
  recordingScreens,
  checkScreens,
  certificateScreens,
  directoryScreens,
  settingsScreens,
];
