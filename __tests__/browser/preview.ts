import { test as base, expect } from "@playwright/test";

import { createTranslator } from "@/locales/translator";

/** The browser preview, worked as a user would, in the language of the page's locale. */
function createPreview(page, language) {
  const t = createTranslator(language);
  const app = page.getByTestId("app");
  const panel = page.getByTestId("simulator");
  const startingWith = (text) =>
    new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}($|[ ,])`);

  /** The last match, since a sheet is drawn after the screen behind it. */
  const find = (name, role = "button") =>
    app.getByRole(role, { name: typeof name === "string" ? startingWith(name) : name }).last();
  const press = (name, role?) => find(name, role).click();
  const sheetGone = () => app.getByRole("dialog").waitFor({ state: "detached" });

  return {
    t,
    app,
    find,
    press,
    sheetGone,
    tab: (name) => press(t(`tabs.${name}`), "tab"),
    back: () => press(t("common.back")),
    choose: (name) => press(name, "radio"),
    type: (label, text) =>
      app.getByLabel(label, { exact: true }).locator("visible=true").last().fill(text),
    sees: (text) => expect(app.getByText(text).locator("visible=true").last()).toBeVisible(),

    async connect(...serials) {
      for (const serial of serials) {
        await press(new RegExp(`${serial}, `));
        await find(new RegExp(`${serial}, .*, ${t("instruments.states.connected")},`)).waitFor();
      }
    },

    /** Each step is a key of the simulator's panel, or a field's label and what to type in it. */
    async simulate(...steps) {
      await panel.getByLabel("Simulator").click();
      for (const step of steps) {
        if (Array.isArray(step)) await panel.getByLabel(step[0], { exact: true }).fill(step[1]);
        else await panel.getByRole("button", { name: step, exact: true }).last().click();
      }
      await panel.getByLabel("Simulator").click();
    },

    /** Presses a button, and returns the path of the file that it shares. */
    async download(name) {
      const [file] = await Promise.all([page.waitForEvent("download"), press(name)]);
      return file.path();
    },

    /** Presses a button that shares a document, and returns that document as a real PDF. */
    async print(name, path) {
      const [tab] = await Promise.all([page.context().waitForEvent("page"), press(name)]);
      await tab.getByRole("heading", { level: 1 }).waitFor();
      const pdf = await tab.pdf({ path, preferCSSPageSize: true });
      await tab.close();
      return new Uint8Array(pdf);
    },

    async upload(name, path) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(name)]);
      await chooser.setFiles(path);
    },

    async sign() {
      const pad = app.getByLabel(t("certificates.signHere"));
      await pad.hover();
      const { x, y, height } = await pad.boundingBox();
      await page.mouse.move(x + 60, y + height / 2);
      await page.mouse.down();
      for (let step = 0; step < 60; step++) {
        const loop = step * 0.5;
        await page.mouse.move(
          x + 40 + step * 3.6 + 20 * Math.cos(loop),
          y + height / 2 - (60 - step * 0.8) * Math.sin(loop),
        );
      }
      await page.mouse.up();
    },
  };
}

/** Opens the preview, and fails the test on any error in the console. */
export const test = base.extend({
  async preview({ page, locale }, run) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    // Cuts the page off from Metro, so that saving a file does not reload it mid-test.
    await page.routeWebSocket(/./, () => undefined);
    await page.goto("/");

    await run(createPreview(page, locale.slice(0, 2)));

    expect(errors).toEqual([]);
  },
});
