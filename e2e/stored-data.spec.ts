import { seed } from "../packages/app/test/support/seed";
import { expect, test } from "./support/test";

test("filters favorites without case or accents", async ({ app }) => {
  await app.open(seed({ language: "fr", country: "FR", favorites: 3 }));
  await app.goTo("favorites");
  await app.field.fill("RIZ A L'OIGNON 2");
  await expect(app.rows).toHaveText([/Riz à l’oignon 2/]);
  await app.field.fill("pizza");
  await app.button("Tout afficher").click();
  await expect(app.rows).toHaveCount(3);
});

test("Run again fills the form, and a swipe deletes one entry", async ({ app }) => {
  await app.open(seed({ requests: 2 }));
  await app.goTo("history");
  await app.swipeAway(app.rows.first());
  await expect(app.rows).toHaveCount(1);
  await app.button("Run again").click();
  await expect(app.button(/^Remove /)).toHaveText(["rice", "onions"]);
  await expect(app.shown("4").and(app.page.getByRole("status"))).toHaveCount(1);
});

test("copies a recipe where the browser cannot share", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript("navigator.share = undefined");
  await app.open(seed({ favorites: 1 }));
  await app.goTo("favorites");
  await app.openCard(app.rows.first());
  await app.button("Share").click();
  await expect(app.shown("Recipe copied, ready to paste")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain("- 200 g rice");
});

test("says so when the store is full", async ({ app, page }) => {
  await app.open(seed({ requests: 1 }));
  await page.evaluate(() => {
    for (let size = 2 ** 22, key = 0; size >= 1; key++) {
      try {
        localStorage.setItem(String(key), "x".repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await app.goTo("history");
  await app.openCard(app.rows.first());
  await app.button("Save Rice with onion to favorites").click();
  await expect(app.shown(/storage is full/)).toBeVisible();
  await expect(app.button("Save Rice with onion to favorites")).toBeVisible();
});

test("Delete all data asks first, then starts afresh", async ({ app }) => {
  await app.open(seed({ requests: 2, favorites: 2 }));
  await app.add("rice");
  await app.goTo("settings");
  await app.button("Delete all data").click();
  await app.button("Delete").click();
  await expect(app.title).toHaveText("Cook with what you have");
  expect(await app.stored()).toEqual([]);
  await app.button("Continue").click();
  await expect(app.button("Generate")).toBeDisabled();
});

test("an address that leads nowhere has a way back", async ({ app, page }) => {
  await app.open(seed());
  for (const address of ["/recipe/gone", "/no/such/page"]) {
    await page.goto(address);
    await app.button("Find a recipe").click();
    await expect(app.title).toHaveText("What shall we cook?");
  }
});

test("contacts only its backend, and sends events only when allowed", async ({
  app,
  page,
  baseURL,
}) => {
  const origins = new Set<string>();
  const events: unknown[] = [];
  page.on("request", (request) => {
    const { origin, pathname } = new URL(request.url());
    origins.add(origin);
    if (pathname === "/events") events.push(request.postDataJSON());
  });
  // A request that the page's security policy blocks is never seen as one.
  page.on("console", (message) => {
    if (message.text().includes("Content Security Policy")) origins.add(message.text());
  });
  await app.open();
  await app.button("Continue").click();
  await app.searchDish("feijoada");
  await app.openCard(app.cards.first());
  await app.button(/^Save /).click();
  await app.back();
  await app.back();
  await app.goTo("settings");
  expect(events).toEqual([]);

  await page.getByRole("switch", { name: "Anonymous usage analytics" }).click();
  const answer = page.waitForResponse("**/events");
  await page.reload();
  expect((await answer).status()).toBe(204);
  expect(events).toEqual([{ name: "app_opened" }]);
  expect([...origins]).toEqual([baseURL]);
});
