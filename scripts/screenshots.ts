/** Takes the README's pictures from the browser preview. */
import { test } from "@playwright/test";

const PANEL_HEIGHT = 28;

test.use({
  viewport: { width: 390, height: 844 + PANEL_HEIGHT },
  deviceScaleFactor: 1.5,
  colorScheme: "dark",
});

test("screenshots", async ({ page }) => {
  const app = page.getByTestId("app");
  const press = (name: string | RegExp, role: "button" | "tab" = "button") =>
    page.getByRole(role, { name, exact: true }).last().click();

  async function simulate(key: string): Promise<void> {
    for (const name of ["Simulator", key, "Simulator"]) await press(name);
  }

  async function shoot(name: string, afterRunningFor: string): Promise<void> {
    await page.clock.runFor(afterRunningFor);
    // The database works in real time, and has to catch up.
    await page.waitForTimeout(6000);
    await app.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await page.clock.install({ time: "2027-01-07T09:10:00Z" });
  await page.goto("/");
  await simulate("Add sample data");
  await app.getByText("Sample data added").waitFor();
  for (const serial of ["240117", "240562", "240731"]) await press(new RegExp(`${serial}, `));
  await shoot("instruments", "00:05");

  await press("Live", "tab");
  await press("Return air");
  await shoot("live", "00:40");

  await press("Start recording");
  await press(/^Same as last time/);
  await press("Start");
  await app.getByText("Elapsed").waitFor();
  await page.clock.runFor("04:00");
  await press("Stop");
  await page.emulateMedia({ colorScheme: "light" });
  await shoot("campaign", "00:01");
  await page.emulateMedia({ colorScheme: "dark" });
  await press("Back");

  await simulate("Dry");
  await press("Checks");
  await press(/^Evacuation/);
  await press(/^Same as last time/);
  await press("Start");
  await page.clock.runFor("00:35");
  await press("Pump isolated");
  await shoot("evacuation", "01:10");
});
