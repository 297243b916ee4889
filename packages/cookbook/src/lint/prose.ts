import {
  foldLetters,
  formsOf,
  isLink,
  type Locale,
  nameOf,
  type RecipeContent,
  wordsOf,
} from "@finder/core";
import type { Plan } from "@finder/engine";
import type { Report } from "../problems";

/** Slips that appear only once the brackets have been resolved. */
export function lintProse(recipe: RecipeContent, report: Report): void {
  if (/ (?:with|con|com|mit|avec|de|and|und|et|y|e)$/.test(recipe.title))
    report(recipe.language, `the title "${recipe.title}" breaks off`);
  for (const sentence of [recipe.title, ...recipe.steps, ...recipe.tips, ...recipe.servingIdeas]) {
    const slip =
      /(?:^|[^\p{L}'-])(?!vous|nous|die|das|der|sie|en |via|cous|pi[lr]|peri|gado|moi|dan|pan|agar|hai)(\p{Ll}+) \1(?![\p{L}'-])|[,:;] ?[.,]|^[.,]|\b0 (?:min|Min)/u.exec(
        sentence,
      );
    if (slip) report(recipe.language, `"${slip[0].trim()}" in "${sentence.slice(0, 60)}"`);
  }
}

/** A step or bracket that drops out must not take a listed food's only mention with it. */
export function lintUsed(plan: Plan, recipe: RecipeContent, locale: Locale, report: Report): void {
  const steps = foldLetters(recipe.steps.join(" "));
  for (const { product, item } of plan.choices) {
    // "Adjust the seasoning" covers salt and pepper.
    if (product.food.staple && product.food.group === "spices") continue;
    const { full, short, stem = "" } = nameOf(product.food, locale);
    // By the start of any word of its name, since sentences inflect it.
    const starts = wordsOf([...formsOf(short), ...formsOf(full), stem].join(" "))
      .filter((word) => !isLink(word))
      .map((word) => word.slice(0, 4));
    if (!starts.some((start) => steps.includes(start))) {
      report(recipe.language, `lists {${item.key}}, but with ${keysChosen(plan)} no step uses it`);
    }
  }
}

const keysChosen = ({ choices }: Plan): string =>
  choices.flatMap(({ slot, item }) => (slot ? [item.key] : [])).join("+") || "its items";
