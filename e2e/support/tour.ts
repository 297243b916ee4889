import { expect } from "@playwright/test";
import { fixedRecipes } from "../../packages/app/test/support/fixed-recipes";
import type { StandInGenerator } from "../../packages/app/test/support/stand-in-generator";
import type { App } from "./app";

const PANTRY = [
  { input: "xyzzy", food: null, status: "unknown" },
  { input: "bacon", food: "bacon", status: "diet" },
];

/**
 * From Cook, through every screen, sheet and dialog and back, calling `inspect` at each. It needs a
 * favorite in the store.
 */
export async function tour(
  app: App,
  standIn: StandInGenerator,
  inspect: (stop: string) => Promise<void>,
): Promise<void> {
  const { text } = app;
  await app.field.fill("ri");
  await inspect("cook");
  for (const label of [text.options.diet, text.options.maxTime, text.place.country]) {
    await app.openSheet(label);
    await inspect(`sheet ${label}`);
    await app.closeSheet();
  }

  const unknown = { recipes: [], reason: "unknown_dish", suggestions: ["Paella", "Feijoada"] };
  standIn.answerWith(unknown, unknown);
  await app.searchDish("zzz");
  await expect(app.shown(text.errors.unknown_dish.title)).toBeVisible();
  await inspect("error");

  const place = standIn.calls.at(-1)?.body ?? { language: "en", country: "GB" };
  standIn.answerWith({ recipes: fixedRecipes(place), pantry: PANTRY });
  await app.back();
  await app.radio(text.cook.modes.ingredients).click();
  await app.generate();
  await expect(app.cards).toHaveCount(3);
  await inspect("results");
  await app.openCard(app.cards.first());
  await expect(app.shown(text.recipe.steps)).toBeVisible();
  await inspect("recipe");
  await app.back();
  await expect(app.title).toHaveText(text.results.title);
  await app.back();

  await app.goTo("favorites");
  await expect(app.rows.first()).toBeVisible();
  await inspect("favorites");
  await app.goTo("history");
  await expect(app.rows.first()).toBeVisible();
  await inspect("history");
  await app.goTo("settings");
  await inspect("settings");
  await app.button(text.settings.delete).click();
  await expect(app.dialog).toBeVisible();
  await inspect("dialog");
  await app.button(text.common.cancel).click();
  await app.goTo("cook");
}
