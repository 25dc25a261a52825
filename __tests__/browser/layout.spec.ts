import { expect } from "@playwright/test";

import { test } from "./preview";
import { TOUR } from "./tour";

const PANEL_HEIGHT = 28;

/** Runs in the page. */
function findFlaws(app) {
  const flaws = [];
  const isShown = (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const isInSideScroller = (element) =>
    element !== app &&
    (getComputedStyle(element).overflowX === "auto" || isInSideScroller(element.parentElement));

  const controls = "input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]";
  for (const control of [...app.querySelectorAll(controls)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < 48) flaws.push(`too small: ${nameOf(control)}`);
  }

  for (const text of [...app.querySelectorAll("[dir=auto]:not(input, textarea)")].filter(isShown)) {
    const { left, right } = text.getBoundingClientRect();
    const isOffScreen = (left < 0 || right > app.clientWidth) && !isInSideScroller(text);
    if (isOffScreen || text.scrollWidth > text.clientWidth + 1)
      flaws.push(`clipped: ${nameOf(text)}`);
  }
  return flaws;
}

// The smallest phone in the longest language. LAYOUT picks another, such as "820x1180 dark fr-FR".
const [size, colorScheme, locale] = (process.env.LAYOUT ?? "360x640 light de-DE").split(" ");
const [width, height] = size.split("x").map(Number);
test.use({ viewport: { width, height: height + PANEL_HEIGHT }, colorScheme, locale });

test("no screen clips a word or has a control too small for a glove", async ({ page, preview }) => {
  const flaws = [];
  let count = 10;

  async function look(name) {
    await page.waitForTimeout(700);
    await preview.app.screenshot({ path: test.info().outputPath(`${count++}-${name}.png`) });
    const found = await preview.app.evaluate(findFlaws);
    flaws.push(...found.map((flaw) => `${name}: ${flaw}`));
  }

  for (const part of TOUR) await part(preview, look);

  expect(flaws).toEqual([]);
});
