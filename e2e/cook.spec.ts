import { fixedRecipes } from "../packages/app/test/support/fixed-recipes";
import { seed } from "../packages/app/test/support/seed";
import { expect, test } from "./support/test";

test("takes starters, suggestions and a pasted list, and says why it refuses", async ({
  app,
  page,
}) => {
  await app.open(seed());
  await app.button("Add eggs").click();
  await app.field.pressSequentially("courg");
  await app.button("courgettes").click();
  const long = "a very long ingredient that goes on and on and on";
  await app.field.fill(`- leeks\n- 1,5 kg potatoes\nEggs\n${long}`);

  await expect(app.button(/^Remove /)).toHaveText([
    "eggs",
    "courgettes",
    "leeks",
    "1,5 kg potatoes",
  ]);
  await expect(page.getByRole("alert")).toContainText("40 characters");
  await expect(app.field).toHaveValue(long);
  await app.button("Remove leeks").click();
  await expect(app.button(/^Remove /)).toHaveCount(3);
});

test("suggests dishes", async ({ app, page }) => {
  await app.open(seed());
  await app.radio("By dish name").click();
  await app.field.fill("feijo");
  await page.getByRole("group", { name: "Suggestions" }).getByRole("button").first().click();
  await expect(app.field).toHaveValue(/feijoada/i);
});

test("vegan locks vegetarian, and gives the earlier setting back", async ({ app, page }) => {
  await app.open(seed());
  await app.openSheet("Diet");
  const vegan = page.getByRole("switch", { name: /^Vegan/ });
  const vegetarian = page.getByRole("switch", { name: /^Vegetarian/ });
  await vegan.click();
  await expect(vegetarian).toBeChecked();
  await expect(vegetarian).toBeDisabled();
  await vegan.click();
  await expect(vegetarian).not.toBeChecked();
});

test("names what it will not cook with, and Try again brings other recipes", async ({ app }) => {
  await app.open(seed());
  await app.add("potatoes, eggs, onion, rice, tomatoes, laundry detergent");
  await app.generate();
  await expect(app.shown(/^Not used.*: laundry detergent$/)).toBeVisible();
  const first = await app.cards.first().innerText();

  await app.button("Try again").click();
  await expect(app.cards.first()).not.toHaveText(first, { useInnerText: true });
  await app.back();
  await expect(app.title).toHaveText("What shall we cook?");
});

test("a double tap is one generation", async ({ app }) => {
  await app.open(seed());
  const standIn = await app.useStandIn();
  await app.add("rice");
  await app.button("Generate").evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(app.cards).toHaveCount(3);
  expect(standIn.calls).toHaveLength(1);
});

test("explains an unknown dish, and searches a suggestion at a tap", async ({ app, page }) => {
  await app.open(seed());
  const standIn = await app.useStandIn();
  const empty = { recipes: [], reason: "unknown_dish", suggestions: ["Paella"] };
  standIn.answerWith(empty, empty);
  await app.searchDish("paelal");
  await expect(page.getByRole("alert")).toHaveText("We don't know that dish");
  await app.button("Paella").click();
  await expect(app.cards).toHaveCount(3);
  expect(standIn.calls.at(-1)?.body).toMatchObject({ mode: "dish", dishName: "Paella" });
});

test("marks a model's recipe, and what the cook has", async ({ app, page }) => {
  await app.open(seed());
  const [, recipe] = fixedRecipes({ language: "en", country: "GB" });
  (await app.useStandIn()).answerWith({ recipes: [{ ...recipe, sourceRef: "model:local" }] });
  await app.add("rice, onions");
  await app.generate();
  await expect(app.cards).toHaveText([/Time unknown.*Machine-generated.*You'll need: peas/]);
  await app.openCard(app.cards.first());
  const have = page.getByRole("img", { name: "You have this" });
  await expect(page.getByRole("listitem").filter({ has: have })).toHaveText([
    "200 g rice",
    "2 onions",
  ]);
});

for (const [what, status, message] of [
  ["a 429", 429, "Daily limit reached, try tomorrow"],
  ["a 503", 503, "We can't reach the recipes"],
  ["a dropped connection", undefined, "We can't reach the recipes"],
] as const) {
  test(`reports ${what}`, async ({ app, page }) => {
    await app.open(seed());
    await page.route("**/generate", (route) =>
      status ? route.fulfill({ status }) : route.abort(),
    );
    await app.searchDish("paella");
    await expect(page.getByRole("alert")).toHaveText(message);
  });
}

test("shows that it is looking, and gives up after 30 s", async ({ app, page }) => {
  await page.clock.install();
  await app.open(seed());
  (await app.useStandIn()).behaviour = "timeout";
  await app.searchDish("paella");
  await expect(app.shown("Looking for recipes…")).toHaveRole("status");
  await page.clock.fastForward(30_000);
  await expect(page.getByRole("alert")).toHaveText("That took too long");
  await expect(app.button("Retry")).toBeVisible();
});
