import { AxeBuilder } from "@axe-core/playwright";
import { seed } from "../packages/app/test/support/seed";
import type { App } from "./support/app";
import { findLayoutFaults } from "./support/layout";
import { expect, test } from "./support/test";
import { tour } from "./support/tour";

test.use({ contextOptions: { reducedMotion: "reduce" } });

/** Onboarding, the empty lists, and then the tour. */
async function everyScreen(
  app: App,
  place: Parameters<typeof seed>[0],
  inspect: (stop: string) => Promise<void>,
): Promise<void> {
  await app.open(seed({ ...place, onboarded: false }));
  await inspect("onboarding");
  await app.button(app.text.onboarding.continue).click();
  await app.goTo("favorites");
  await inspect("no favorites");
  await app.goTo("cook");
  await app.openSheet(app.text.place.language);
  await inspect("language sheet");
  const defaultDiet = { vegan: true, vegetarian: false, glutenFree: true, lactoseFree: true };
  await app.open(seed({ ...place, defaultDiet, defaultMaxMinutes: 120, favorites: 2 }));
  await tour(app, await app.useStandIn(), inspect);
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await everyScreen(app, {}, async (stop) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      );
      expect.soft(found, stop).toEqual([]);
    });
  });
}

for (const [language, country] of [
  ["de", "DE"],
  ["fr", "FR"],
  ["pt", "BR"],
] as const) {
  for (const size of ["100%", "200%"]) {
    test(`nothing is clipped at 320 px in ${language} with ${size} text`, async ({ app, page }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await page.addInitScript((fontSize) => {
        addEventListener("DOMContentLoaded", () => {
          document.documentElement.style.fontSize = fontSize;
        });
      }, size);
      await everyScreen(app, { language, country }, (stop) =>
        // Polled, since a list measures its rows before it places them.
        expect.poll(() => page.evaluate(findLayoutFaults), { message: stop }).toEqual([]),
      );
    });
  }
}

test("the keyboard alone gets from an empty form to a saved recipe", async ({ app, page }) => {
  await app.open(seed());
  await app.useStandIn();
  const { keyboard } = page;
  async function tabTo(control: ReturnType<App["button"]>): Promise<void> {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 40; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await keyboard.press("Tab");
      const hidden = await page.evaluate(() =>
        document.activeElement?.closest("[aria-hidden=true]"),
      );
      expect(hidden, "focus never enters a hidden screen").toBeNull();
    }
    await expect(control).toBeFocused();
  }

  await tabTo(app.field);
  await keyboard.type("onio");
  await tabTo(page.getByRole("group").getByRole("button", { name: "onions", exact: true }));
  await keyboard.press("Enter");
  await expect(app.button("Remove onions")).toBeVisible();
  await tabTo(app.control("Diet"));
  await keyboard.press("Enter");
  await tabTo(page.getByRole("switch").first());
  await keyboard.press("Space");
  await keyboard.press("Escape");
  await expect(app.control("Diet")).toBeFocused();
  await tabTo(app.button("Generate"));
  await keyboard.press("Enter");
  await expect(app.shown("1 ingredient · 2 people · vegan")).toBeVisible();
  await tabTo(app.button("Save Rice with onion to favorites"));
  await keyboard.press("Space");
  await tabTo(app.button("Back"));
  await keyboard.press("Enter");
  await tabTo(page.getByRole("tab", { name: "Favorites" }));
  await keyboard.press("Enter");
  await tabTo(app.button("Remove Rice with onion from favorites"));
  await keyboard.press("Enter");
  await expect(app.shown("No favorites yet")).toBeVisible();
});
