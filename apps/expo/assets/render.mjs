// Draws the PNGs that the app stores need from mark.svg: `npm run icons -w @finder/expo`.
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { launchOptions } from "../../../e2e/support/browser.ts";

const here = (name) => fileURLToPath(new URL(name, import.meta.url));
const mark = readFileSync(here("mark.svg"), "utf8");
const { backgroundColor } = JSON.parse(readFileSync(here("../app.json"))).expo.android.adaptiveIcon;

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

// Android crops the mark to its middle two thirds; the plain icon is enlarged to match.
for (const [name, background, scale] of [
  ["mark.png", "transparent", 1],
  ["icon.png", backgroundColor, 1.4],
]) {
  await page.setContent(
    `<body style="margin:0;overflow:hidden;background:${background}"><div style="scale:${scale}">${mark}</div>`,
  );
  await page.screenshot({ path: here(name), omitBackground: background === "transparent" });
}
await browser.close();
