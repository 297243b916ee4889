import type { Language } from "@finder/core";
import type { Page } from "@playwright/test";
import { seed } from "../packages/app/test/support/seed";
import { TEXTS } from "./support/app";
import { expect, test } from "./support/test";
import { tour } from "./support/tour";

const textsIn = (node: object): string[] =>
  Object.values(node).flatMap((value) => (typeof value === "string" ? value : textsIn(value)));

/** Matches a message whatever fills its slots. */
const patternOf = (text: string): RegExp =>
  new RegExp(
    `^${text
      .replace(/[.?*+()]/g, "\\$&")
      .replace(/{{(count|minutes|hours|max|limit)}}/g, "\\d+")
      .replace(/{{\w+}}/g, ".+")}$`,
    "i",
  );

const PATTERNS = Object.entries(TEXTS).map(
  ([language, texts]) => [language, textsIn(texts).map(patternOf)] as const,
);

/** Every text and label in the page, hidden screens too, that is not marked as having a language. */
const interfaceTexts = (page: Page): Promise<string[]> =>
  page.evaluate(() =>
    [...document.body.querySelectorAll(":not(script, [lang], [lang] [lang] *)")].flatMap((node) => [
      ...[...node.childNodes].map((child) => child.nodeValue ?? ""),
      node.getAttribute("aria-label") ?? "",
      node.getAttribute("placeholder") ?? "",
    ]),
  );

/** Texts that only another language has, and keys or slots that were never filled. */
function strayTexts(texts: string[], language: Language): string[] {
  return [...new Set(texts.flatMap((text) => text.split(" · ")))].filter((text) => {
    const speakers = PATTERNS.filter(([, patterns]) => patterns.some((one) => one.test(text)));
    const foreign = speakers.length > 0 && !speakers.some(([speaker]) => speaker === language);
    return foreign || /{{|^[a-z]+(\.\w+)+$|bottom sheet/i.test(text);
  });
}

// Each language follows another, with every tab already open in the one before.
for (const [start, ...languages] of [
  ["it", "es", "en", "fr"],
  ["fr", "pt", "de", "it"],
] as Language[][]) {
  test(`no text is left behind on any screen: ${languages.join(", ")}`, async ({ app, page }) => {
    test.slow();
    await page.emulateMedia({ reducedMotion: "reduce" });
    await app.open(seed({ language: start, country: "JP", favorites: 1, requests: 1 }));
    const standIn = await app.useStandIn();
    for (const language of languages) {
      const before = await interfaceTexts(page);
      expect(strayTexts(before, language), "the check sees the old language").not.toEqual([]);
      await app.switchLanguage(language);
      await expect(page.locator("html")).toHaveAttribute("lang", language);
      await tour(app, standIn, async (stop) =>
        expect(strayTexts(await interfaceTexts(page), language), stop).toEqual([]),
      );
    }
  });
}

test("a change keeps the form, reaches suggestions and survives a restart", async ({
  app,
  page,
}) => {
  await app.open(seed());
  await app.add("tofu");
  await app.field.fill("pata");
  await app.switchLanguage("es");
  await expect(app.button("Quitar tofu")).toBeVisible();
  await app.switchCountry("es", "España");
  await expect(app.button("patatas")).toBeVisible();
  await app.switchCountry("mexico", "México");
  await expect(app.button("papas")).toBeVisible();

  await page.reload();
  await expect(app.button("País: México")).toBeVisible();
  await expect(app.shown("Porciones")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "es-MX");
});

test("saved recipes keep their language, and Results offers the new one", async ({ app }) => {
  await app.open(seed({ language: "de", country: "DE", requests: 1 }));
  await app.useStandIn();
  await app.goTo("history");
  await app.openCard(app.rows.first());
  await app.switchLanguage("it");
  await expect(app.cards.first()).toHaveText(/^Zwiebelreis.*Facile.*Deutsch/);

  await app.button("Ripeti per Italiano · Germania").click();
  await expect(app.cards.first()).toContainText("Riso alla cipolla");
  await expect(app.button(/^Ripeti per/)).toBeHidden();
});

test("a toast on screen changes language too", async ({ app, page }) => {
  await app.open(seed({ favorites: 1 }));
  // Undo is then on offer for as long as the test takes.
  await page.evaluate(`{
    const wait = setTimeout;
    setTimeout = (run, ms, ...rest) => wait(run, ms > 4000 ? 1e6 : ms, ...rest);
  }`);
  await app.goTo("favorites");
  await app.button("Remove Rice with onion from favorites").click();
  await app.goTo("settings");
  await app.switchLanguage("de");
  await expect(app.button("Rückgängig")).toBeVisible();
});
