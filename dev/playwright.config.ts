import { defineConfig } from "@playwright/test";

import { launchOptions } from "./tests/support/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 8123);

export default defineConfig({
  testDir: "tests",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: "75%",
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions,
    actionTimeout: 15_000,
    timezoneId: "Asia/Riyadh",
    viewport: { width: 390, height: 844 },
    screenshot: "only-on-failure",
  },
  // The phone's language decides the app's, so every test runs in both.
  projects: ["ar", "en"].map((locale) => ({ name: locale, use: { locale } })),
  webServer: { command: `npm run serve -- --port ${port}`, port },
});
