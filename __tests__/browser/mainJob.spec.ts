import fs from "node:fs";

import { expect } from "@playwright/test";

import { test } from "./preview";

test("the main job: connect, watch, record, export, and find it after a restart", async ({
  page,
  preview,
}) => {
  const { app, connect, tab, press, choose, type, sheetGone, download } = preview;
  const superheatSummary = app.getByLabel(/^Superheat, K, Min \d.*, Avg \d.*, Max \d/);

  await test.step("watch", async () => {
    await connect("230845", "240388", "240391");
    await tab("live");
    await press("Refrigerant");
    await choose("R-410A");
    await sheetGone();
    await press("Liquid line");
    await expect(app.getByLabel(/^Subcooling, 5\.\d K$/)).toBeVisible();
  });

  await test.step("record", async () => {
    await press("Start recording");
    await type("Interval", "1");
    await press("Start");
    await app.getByLabel(/^Samples, ([3-9]|\d\d)/).waitFor();
    await press("Stop");
    await expect(superheatSummary).toBeVisible();
  });

  await test.step("export", async () => {
    await press("Export");
    const csv = fs.readFileSync(await download("CSV"), "utf8");
    expect(csv).toMatch(/"Subcooling \(K\)"(\r\n[^,]+(,[\d.]+){8}){3}/);
  });

  await test.step("restart", async () => {
    await page.reload();
    await tab("campaigns");
    await press(/Completed/);
    await expect(superheatSummary).toBeVisible();
  });
});
