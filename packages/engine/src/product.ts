import { type Diet, dependsOnBrand, localeOf, type Noun, nameOf, type Product } from "@finder/core";
import { joinList } from "./text/articles";
import { adjectiveEnding } from "./text/german";
import { PHRASES } from "./text/phrases";
import { type Scope, writePhrase } from "./text/sentence";
import { termOf } from "./text/term";

/** A scope in which `{x}` is one noun. */
export const about = (noun: Noun, plural: boolean, scope: Scope): Scope => ({
  ...scope,
  foods: () => [{ name: { full: noun, short: noun, aliases: [] }, plural }],
});

const labelsOf = (diets: readonly Diet[], scope: Scope): string[] =>
  diets.map((diet) => writePhrase(PHRASES[scope.place.language].label[diet], scope) ?? "");

/** A product's name with its labels: "glutenfreies Mehl", "leche sin lactosa". */
export function productName({ food, labels }: Product, plural: boolean, scope: Scope): string {
  const { language } = scope.place;
  const noun = nameOf(food, localeOf(scope.place)).full;
  const term = termOf(noun, plural);
  if (labels.length === 0) return term.text;
  const words = labelsOf(labels, about(noun, plural, scope));
  if (language === "en") return [...words, term.text].join(" ");
  if (language !== "de") return [term.text, ...words].join(" ");
  const ending = adjectiveEnding(term, "nominative", false);
  return [...words.map((word) => word + ending), term.text].join(" ");
}

/** Says which kind to buy, where a diet depends on the brand. `{x}` in the scope is the product. */
export function brandNote(product: Product, diets: readonly Diet[], subject: Scope): string | null {
  const uncertain = diets.filter(
    (diet) => dependsOnBrand(product, diet) && !(diet === "vegetarian" && diets.includes("vegan")),
  );
  if (uncertain.length === 0) return null;
  const labels = joinList(labelsOf(uncertain, subject), subject.place.language);
  return writePhrase(PHRASES[subject.place.language].brand.replace("%", labels), subject) ?? null;
}
