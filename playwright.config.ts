import { defineConfig } from "@playwright/test";

import { chromiumPath } from "./scripts/chromium";

const PORT = 8099;
const MINUTE_MS = 60_000;

export default defineConfig({
  // The first page load waits for Metro to bundle the whole app.
  timeout: 10 * MINUTE_MS,
  expect: { timeout: MINUTE_MS },
  workers: 1,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: MINUTE_MS,
    launchOptions: { executablePath: chromiumPath() },
  },
  projects: [
    { name: "browser", testDir: "__tests__/browser" },
    { name: "screenshots", testDir: "scripts", testMatch: "screenshots.ts" },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}/status`,
    env: {
      CI: "1",
      BROWSER: "none",
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
    reuseExistingServer: !process.env.CI,
    timeout: 3 * MINUTE_MS,
  },
});
