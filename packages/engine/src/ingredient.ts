import {
  type Diet,
  dependsOnBrand,
  type Food,
  forLocale,
  localeOf,
  nameOf,
  type Product,
  type RecipeIngredient,
  takesPlural,
} from "@finder/core";
import { type Amount, measure, weight } from "./measure";
import type { Choice, Situation } from "./planning/choose";
import { germanIndex } from "./text/german";
import { PHRASES } from "./text/phrases";
import { type Scope, writePhrase } from "./text/sentence";
import { termOf } from "./text/term";

const GRAMS_PER: Record<string, number> = { g: 1, kg: 1000, oz: 28, lb: 454 };

/** "2 onions" and "600 g potatoes", but "1 onion" and "600 g pumpkin". */
export function isSeveral({ quantity, unit }: Amount, food: Food): boolean {
  const { pieceG = 0 } = food;
  if (quantity === null) return pieceG < 400;
  if (unit === null) return quantity > 1;
  const grams = GRAMS_PER[unit];
  if (grams) return pieceG < 400 && quantity * grams > 1.4 * pieceG;
  return ["tsp", "tbsp", "cup", "ml", "l", "can", "handful", "bunch"].includes(unit) && pieceG < 60;
}

/** A scope in which `{x}` is one food under its full name. */
function about(food: Food, plural: boolean, scope: Scope): Scope {
  const name = nameOf(food, localeOf(scope.place));
  return { ...scope, foods: () => [{ name: { ...name, short: name.full }, plural }] };
}

const labelsOf = (diets: readonly Diet[], scope: Scope): string[] =>
  diets.map((diet) => writePhrase(PHRASES[scope.place.language].label[diet], scope) ?? "");

/** A product's name with its labels: "glutenfreies Mehl", "leche sin lactosa". */
export function productName({ food, labels }: Product, plural: boolean, scope: Scope): string {
  const { language } = scope.place;
  const term = termOf(nameOf(food, localeOf(scope.place)).full, plural);
  const words = labelsOf(labels, about(food, plural, scope));
  if (language === "en") return [...words, term.text].join(" ");
  if (language !== "de") return [term.text, ...words].join(" ");
  const ending = ["er", "e", "es", "e"][germanIndex(term)];
  return [...words.map((word) => word + ending), term.text].join(" ");
}

/** Some languages cannot count what others do: two leeks, but no "2 Lauch". */
function amountOf(choice: Choice, { batch, place }: Scope): Amount {
  const { food } = choice.product;
  const amount = measure(choice, batch, place.country);
  const { one, many } = nameOf(food, localeOf(place)).full;
  if (amount.unit !== null || !amount.quantity || !food.pieceG || (one && many)) return amount;
  return weight(amount.quantity * food.pieceG, food, place.country);
}

/** One line of the ingredient list. */
export function writeIngredient(
  { kitchen, diets }: Situation,
  choice: Choice,
  scope: Scope,
): RecipeIngredient {
  const { place } = scope;
  const { product, item } = choice;
  const amount = amountOf(choice, scope);
  const count = amount.unit === null ? amount.quantity : null;
  const plural = count ? takesPlural(count, place.language) : isSeveral(amount, product.food);
  const uncertain = diets.filter(
    (diet) => dependsOnBrand(product, diet) && !(diet === "vegetarian" && diets.includes("vegan")),
  );

  const noteFor = (several: boolean): string | null => {
    const subject = about(product.food, several, scope);
    const preps = item.preps.map((id) =>
      writePhrase(forLocale(kitchen.cookbook.preps[id] ?? {}, localeOf(place)) ?? "", subject),
    );
    const labels = labelsOf(uncertain, subject).join(", ");
    const brand = labels && PHRASES[place.language].brand.replace("%", labels);
    return [...preps, brand].filter(Boolean).join(", ") || null;
  };
  const note = noteFor(plural);
  const other = count && note ? noteFor(!plural) : null;
  return {
    name: productName(product, plural, scope),
    ...amount,
    note,
    fromPantry: choice.entry !== undefined,
    ...(note && other && other !== note
      ? { noteForms: plural ? { one: other, many: note } : { one: note, many: other } }
      : {}),
  };
}
