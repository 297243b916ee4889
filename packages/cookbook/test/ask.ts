import { readFileSync } from "node:fs";
import { generateRequestSchema, NO_DIET } from "@finder/core";
import { createGenerator } from "@finder/engine";
import { COOKBOOK_FILE } from "../src/index";

export const cookbook = JSON.parse(readFileSync(COOKBOOK_FILE, "utf8"));
export const generator = createGenerator(cookbook);

/** A request from a place such as "pt/BR", for a dish name or a list of ingredients. */
export function requestFor(place, query, { diet = [], ...more } = {}) {
  const [language, country] = place.split("/");
  return generateRequestSchema.parse({
    ...(Array.isArray(query)
      ? { mode: "ingredients", ingredients: query }
      : { mode: "dish", dishName: query }),
    servings: 4,
    diet: { ...NO_DIET, ...Object.fromEntries(diet.map((name) => [name, true])) },
    language,
    country,
    ...more,
  });
}

export const ask = (...args) => generator.answer(requestFor(...args));

export const textOf = (recipes) =>
  recipes
    .flatMap(({ title, ingredients, steps, tips, substitutions, servingIdeas }) => [
      title,
      ...ingredients.map(({ name }) => name),
      ...steps,
      ...tips,
      ...substitutions.map(({ to }) => to),
      ...servingIdeas,
    ])
    .join("\n");
