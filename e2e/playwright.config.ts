import { defineConfig } from "@playwright/test";
import { launchOptions } from "./support/browser";

const port = process.env.E2E_PORT ?? "8800";
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  outputDir: `../test-results/${port}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  // These only end a hung test. No test asserts how long something takes.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  // It serves the export in apps/expo/dist/web. Playwright empties the data folder at each run.
  webServer: {
    command: "npm run --silent api",
    cwd: "..",
    url: `${baseURL}/health`,
    env: { PORT: port, HOST: "127.0.0.1", DATA_DIR: `test-results/${port}/data` },
    timeout: 180_000,
  },
});
