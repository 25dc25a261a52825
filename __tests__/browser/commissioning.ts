/** From an empty install, through all three checks, to the form of their certificate. */
export async function commission(page, preview, unitSystem) {
  const { t, tab, press, choose, type, back, connect, simulate, sheetGone, sees } = preview;

  async function addByName(picker, name) {
    await press(t(picker));
    await type(t("common.searchOrAdd"), name);
    await press(t("common.addNamed", { name }));
  }

  async function setUp(kind, scenario) {
    await simulate(scenario);
    await press(t("checks.button"));
    await press(t(`checks.kinds.${kind}`));
    await sheetGone();
  }

  async function holdUntilItPasses(button) {
    await press(t("common.start"));
    await sees(t("checks.steps.result"));
    await page.clock.runFor("00:30");
    await press(t(button));
    await page.clock.runFor("02:05");
    await sees(t("statistics.title"));
    await back();
  }

  await tab("settings");
  await press(t("settings.units"));
  await choose(t(`settings.unitSystems.${unitSystem}`));
  await sheetGone();
  await press(t("settings.letterhead"));
  await type(t("settings.companyName"), "Northwind Refrigeration");
  await type(t("settings.logoText"), "NW");
  await press(t("common.save"));
  await tab("instruments");
  await connect("240117", "240731");
  await tab("live");

  await setUp("tightness", "Tight but cooling");
  await addByName("job.customer", "O'Neil & <Sons>");
  await addByName("job.equipment", "Rooftop unit 2");
  await addByName("job.operator", "Sample Technician");
  await holdUntilItPasses("checks.startHold");

  await setUp("evacuation", "Dry");
  await press(t("job.sameAsLast"));
  await holdUntilItPasses("checks.pumpIsolated");

  await setUp("charge", "Healthy");
  await press(t("job.sameAsLast"));
  await choose(t("meteringDevices.expansionValve"));
  await type(t("directory.nameplateSubcooling"), unitSystem === "metric" ? "5.5" : "10");
  await press(t("common.start"));
  await sees(t("checks.charge.noVerdictYet"));
  await page.clock.runFor("03:05");
  await press(t("checks.charge.saveVerdict"));

  await press(t("certificates.generate"));
  await press(t("certificates.addCharge"));
  await type(t("directory.charge"), "4,2");
  await press(t("common.save"));
  await press(t("certificates.addCertification"));
  await type(t("directory.certificationNo"), "SAMPLE-0001");
  await press(t("common.save"));
  await type(t("certificates.added"), "0.35");
}
