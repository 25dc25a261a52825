/** Draws the app's icon and splash mark from assets/mark.svg. */
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { chromiumPath } from "./chromium";

async function drawIcons(): Promise<void> {
  const mark = readFileSync("assets/mark.svg", "utf8");
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

  // With a wide clear margin, which Android crops to the launcher's shape.
  await page.setContent(`<body style="margin: 0">${mark}`);
  await page.screenshot({ path: "assets/mark.png", omitBackground: true });

  await page.setContent(`<body style="margin: 0; background: #0A0A0C; scale: 1.25">${mark}`);
  await page.screenshot({ path: "assets/icon.png" });
  await browser.close();
}

void drawIcons();
