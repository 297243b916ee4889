import { seed } from "../packages/app/test/support/seed";
import { TEXTS } from "./support/app";
import { expect, test } from "./support/test";

test.describe("on a German device", () => {
  test.use({ locale: "de-DE" });

  test("1. First launch", async ({ app }) => {
    await app.open();
    app.text = TEXTS.de;
    await expect(app.radio("Deutsch")).toBeChecked();
    await app.switchCountry("oster", "Österreich");
    await app.button("Weiter").click();

    await expect(app.title).toHaveText("Was kochen wir?");
    await expect(app.button("Land: Österreich")).toBeVisible();
    await app.goTo("history");
    await expect(app.shown("Deine Suchen erscheinen hier")).toBeVisible();
    await app.goTo("favorites");
    await expect(app.shown("Noch keine Favoriten")).toBeVisible();
  });
});

test("2. Ingredient generation", async ({ app }) => {
  await app.open(seed({ defaultServings: 3 }));
  await app.add("rice", "eggs", "onion");
  await app.button("Fewer servings").click();
  await app.generate();

  await expect(app.cards.first()).toContainText("You have everything");
  expect(await app.cards.count()).toBeLessThanOrEqual(3);
  await expect(app.shown("3 ingredients · 2 people")).toBeVisible();
  await app.back();
  await app.goTo("history");
  await expect(app.rows).toHaveText([/rice, eggs, onion.*\d recipes?/]);
  expect(await app.stored("request.")).toMatchObject([
    { status: "done", ingredients: ["rice", "eggs", "onion"], servings: 2 },
  ]);
});

test("3. Filters and time", async ({ app, page }) => {
  await app.open(seed());
  await app.add("chicken, eggs, honey, cheddar, pasta, tomatoes, chickpeas, onion, garlic");
  await app.openSheet("Diet");
  await page.getByRole("switch", { name: "Vegan", exact: true }).click();
  await app.closeSheet();
  await app.pick("Max time", "30 min");
  await app.generate();

  await expect(app.shown("9 ingredients · 2 people · vegan · ≤30 min")).toBeVisible();
  await expect(app.shown("Left out for your diet: chicken, eggs, honey, cheddar")).toBeVisible();
  await expect(app.cards.first()).toBeVisible();
  for (const card of await app.cards.all()) {
    await expect(card.getByText(/^(([12]?\d|30) min|Time unknown)$/)).toBeVisible();
    await app.openCard(card);
    await expect(page.getByRole("list").first()).not.toContainText(
      /\b(chicken|beef|pork|bacon|fish|tuna|anchov|eggs?\b|honey|cheddar|parmesan)/i,
    );
    await app.back();
  }
});

test("4. Dish search localized", async ({ app, page }) => {
  await app.open(seed({ language: "pt", country: "BR" }));
  await app.searchDish("feijoada");
  await app.openCard(app.cards.first());

  await expect(app.title).toContainText(/feijoada/i);
  const ingredients = page.getByRole("list").nth(0);
  const steps = page.getByRole("list").nth(1);
  await expect(ingredients).toContainText(/\d k?g de feijão/);
  await expect(ingredients).not.toContainText(/\b(oz|lb|cups?)\b|xícara/);
  await expect(steps).toContainText(/fogo/);
});

test("5. Scaling", async ({ app }) => {
  await app.open(seed({ favorites: 1 }));
  await app.goTo("favorites");
  await app.openCard(app.rows.first());
  await expect(app.shown("200 g rice")).toBeVisible();
  await app.button("Fewer servings").click({ clickCount: 2 });
  await expect(app.shown("100 g rice")).toBeVisible();
  await expect(app.shown("1 onion")).toBeVisible();
  await expect(app.shown("The times and tips below are for 4 people.")).toBeVisible();
  await expect(app.shown("salt")).toBeVisible();
});

test("6. Favorite offline", async ({ app, page, context }) => {
  await app.open(seed({ favorites: 1 }));
  await context.setOffline(true);
  await app.goTo("favorites");
  await app.openCard(app.rows.first());

  await expect(app.title).toHaveText("Rice with onion");
  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "Ingredients",
    "Steps",
    "Tips",
  ]);
  await expect(page.getByRole("listitem")).toHaveCount(6);
});

test("7. Offline generate", async ({ app, page, context }) => {
  await app.open(seed());
  await app.add("rice");
  await context.setOffline(true);
  await app.generate();

  await expect(page.getByRole("alert")).toHaveText(
    "You're offline — favorites and history still work",
  );
  await app.goTo("history");
  await expect(app.shown("Your searches will appear here")).toBeVisible();
});

test("8. Delete favorite with undo", async ({ app }) => {
  await app.open(seed({ favorites: 2 }));
  await app.goTo("favorites");
  await app.swipeAway(app.rows.first());
  await expect(app.rows).toHaveText([/Rice with onion 2/]);
  await app.button("Undo").click();

  await expect(app.rows).toHaveCount(2);
  await expect(app.button("Undo")).toBeHidden();
  await expect(app.shown("Rice with onion")).toBeInViewport({ ratio: 1 });
  await expect(app.shown("Rice with onion 2")).toBeInViewport({ ratio: 1 });
});

test("9. Clear history keeps favorites", async ({ app }) => {
  await app.open(seed({ requests: 3, favorites: 1 }));
  await app.goTo("history");
  await expect(app.rows).toHaveCount(3);
  await app.button("Clear all").click();
  await app.dialog.getByRole("button", { name: "Clear all" }).click();
  await expect(app.shown("Your searches will appear here")).toBeVisible();

  await app.page.reload();
  await app.goTo("favorites");
  await app.openCard(app.rows.first());
  await expect(app.shown("200 g rice")).toBeVisible();
});

test("10. Share", async ({ app, page }) => {
  const shared: string[] = [];
  await page.exposeFunction("shareSheet", ({ text }: { text: string }) => shared.push(text));
  await page.addInitScript("navigator.share = async (data) => void (await shareSheet(data))");
  await app.open(seed({ favorites: 1 }));
  await app.goTo("favorites");
  await app.openCard(app.rows.first());
  await app.button("Share").click();

  await expect.poll(() => shared).toHaveLength(1);
  expect(shared[0]).toMatch(
    /^Rice with onion\n4 people\n.*- 200 g rice\n.*\n1\. Soften.*\n2\. Add.*\nMade with [\w ]+$/s,
  );
});

test("11. Invalid input", async ({ app }) => {
  await app.open(seed());
  await app.radio("By dish name").click();
  await app.field.fill("ab");
  await expect(app.button("Generate")).toBeEnabled();
  await app.field.fill("a");
  await expect(app.button("Generate")).toBeDisabled();
});

test("12. Generator failure", async ({ app, page }) => {
  await app.open(seed());
  (await app.useStandIn()).answerMalformedTwice();
  await app.add("rice");
  await app.generate();

  await expect(page.getByRole("alert")).toHaveText("No usable recipe came back");
  await expect(app.button("Retry")).toBeVisible();
  expect(await app.stored("request.")).toMatchObject([
    { status: "failed", errorCode: "invalid_output" },
  ]);
  await app.back();
  await app.goTo("history");
  await expect(app.rows).toHaveText([/No usable recipe came back/]);
  await app.openCard(app.rows.first());
  await app.button("Retry").click();
  await expect(app.cards).toHaveCount(3);
});
