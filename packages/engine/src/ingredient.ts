import {
  type Diet,
  dependsOnBrand,
  type Food,
  fits,
  fold,
  forLocale,
  formOf,
  type Gender,
  isLarge,
  type Language,
  type Locale,
  localeOf,
  type Noun,
  nameOf,
  type Place,
  type Product,
  type RecipeIngredient,
  type Substitution,
  takesPlural,
  unitName,
} from "@finder/core";
import type { Kitchen } from "./kitchen";
import { type Amount, measure, weight } from "./measure";
import { type Choice, isSoldIn, type Situation } from "./planning/choose";
import { adjectiveEnding } from "./text/german";
import { PHRASES } from "./text/phrases";
import { type Scope, writePhrase } from "./text/sentence";
import { termOf } from "./text/term";

const WEIGHTS = ["g", "kg", "oz", "lb"];
const MEASURES = ["tsp", "tbsp", "cup", "ml", "l", "can", "handful", "bunch"];

/** "2 onions" and "600 g potatoes", but "1 onion" and "600 g pumpkin". */
export function isSeveral({ quantity, unit }: Amount, food: Food): boolean {
  const { pieceG = 0 } = food;
  if (quantity === null) return !isLarge(food);
  if (unit === null || (["sheet", "leaf"].includes(unit) && pieceG < 60)) return quantity > 1;
  if (!WEIGHTS.includes(unit)) return MEASURES.includes(unit) && pieceG < 60;
  // "200 g of baguette", "of chorizo" or "of chicken breast", though they come in pieces.
  if (food.group === "breads" && pieceG >= 50) return false;
  const isSoldByWeight =
    food.group === "charcuterie" || /breast$|fillet$|(?<!thin-beef-)steak$|^salmon$/.test(food.id);
  return !isLarge(food) && !(isSoldByWeight && pieceG > 100);
}

// A note agrees with these units, not with the food: "2 dientes de ajo, picados".
const PIECE_GENDERS: Record<string, Partial<Record<Language, Gender>>> = {
  clove: { es: "m", pt: "m", fr: "f", it: "m" },
  stalk: { es: "m", pt: "m", fr: "f", it: "m" },
  leaf: { es: "f", pt: "f", fr: "f", it: "f" },
};

/** A scope in which `{x}` is one noun. */
const about = (noun: Noun, plural: boolean, scope: Scope): Scope => ({
  ...scope,
  foods: () => [{ name: { full: noun, short: noun, aliases: [] }, plural }],
});

const labelsOf = (diets: readonly Diet[], scope: Scope): string[] =>
  diets.map((diet) => writePhrase(PHRASES[scope.place.language].label[diet], scope) ?? "");

/** A product's name with its labels: "glutenfreies Mehl", "leche sin lactosa". */
function productName({ food, labels }: Product, plural: boolean, scope: Scope): string {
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
function brandNote(product: Product, diets: readonly Diet[], subject: Scope): string | null {
  const uncertain = diets.filter(
    (diet) => dependsOnBrand(product, diet) && !(diet === "vegetarian" && diets.includes("vegan")),
  );
  if (uncertain.length === 0) return null;
  const labels = labelsOf(uncertain, subject).join(", ");
  return writePhrase(PHRASES[subject.place.language].brand.replace("%", labels), subject) ?? null;
}

/** Another food that the item allows, to offer in place of the chosen one. */
export function writeSubstitution(
  { kitchen, diets, country }: Situation,
  choice: Choice,
  chosen: readonly Choice[],
  scope: Scope,
): Substitution | undefined {
  if (choice.item.foods.length < 2) return undefined;
  const other = choice.item.foods
    .map((id): Product => ({ food: kitchen.food(id), labels: [] }))
    .find(
      (product) =>
        chosen.every((it) => it.product.food !== product.food) &&
        !kitchen.lineage(choice.product.food.id).includes(product.food) &&
        fits(product, diets) &&
        isSoldIn(product.food, country),
    );
  if (!other) return undefined;
  const several = (product: Product): boolean =>
    isSeveral(measure({ ...choice, product }, 1, ""), product.food);
  const subject = about(nameOf(other.food, localeOf(scope.place)).full, several(other), scope);
  return {
    from: productName(choice.product, several(choice.product), scope),
    to: productName(other, several(other), scope),
    note: brandNote(other, diets, subject),
  };
}

// Units that a food may have in its own name.
const SHAPES = ["leaf", "sheet", "slice", "rasher", "stalk"];

const namesUnit = (name: string, unit: string, place: Place): boolean =>
  fold(name).includes(fold(unitName(unit, false, place)).slice(0, 5));

/** Some languages cannot count what others do: two leeks, but no "2 Lauch". */
function amountOf(choice: Choice, { batch, place }: Scope): Amount {
  const { food } = choice.product;
  const amount = measure(choice, batch, place.country);
  const { one, many } = nameOf(food, localeOf(place)).full;
  // "12 curry leaves", not "12 leaves curry leaf".
  if (
    SHAPES.includes(amount.unit ?? "") &&
    one &&
    many &&
    namesUnit(one, amount.unit as string, place)
  )
    return { ...amount, unit: null };
  if (amount.unit !== null || !amount.quantity || !food.pieceG || (one && many)) return amount;
  return weight(amount.quantity * food.pieceG, food, place.country);
}

/** A prep's wording, which may depend on the food: French onions are "émincés", not "en tranches". */
function prepFor({ cookbook, lineage }: Kitchen, id: string, food: Food, locale: Locale): string {
  const isFor = (kind: string): boolean =>
    kind === food.group || lineage(food.id).some((it) => it.id === kind);
  const special = cookbook.prepWording[id]?.find(
    (wording) => forLocale(wording, locale) !== undefined && wording.for.some(isFor),
  );
  return forLocale(special ?? cookbook.preps[id] ?? {}, locale) ?? "";
}

/** "3 branches de céleri", not "de céleri branche". */
function withoutUnitWord(name: string, { unit }: Amount, food: Food, place: Place): string {
  if (!unit || !SHAPES.includes(unit)) return name;
  const { full, short } = nameOf(food, localeOf(place));
  return namesUnit(name, unit, place)
    ? name.replace(formOf(full, false), formOf(short, false))
    : name;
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
  const piece = PIECE_GENDERS[amount.unit ?? ""]?.[place.language];
  const count = amount.unit === null || piece ? amount.quantity : null;
  const several = count ? takesPlural(count, place.language) : isSeveral(amount, product.food);
  const noun = nameOf(product.food, localeOf(place)).full;

  const noteFor = (plural: boolean): string | null => {
    const subject = about(piece ? { one: "", many: "", gender: piece } : noun, plural, scope);
    // Half a tomato is not halved again.
    const wanted = item.preps.filter((id) => !(id.startsWith("halved") && (count ?? 1) < 1));
    const preps = wanted.map((id) =>
      writePhrase(prepFor(kitchen, id, product.food, localeOf(place)), subject),
    );
    return [...preps, brandNote(product, diets, subject)].filter(Boolean).join(", ") || null;
  };
  const note = noteFor(several);
  const other = count && note ? noteFor(!several) : null;
  return {
    name: withoutUnitWord(
      productName(product, several && !piece, scope),
      amount,
      product.food,
      place,
    ),
    ...amount,
    note,
    fromPantry: choice.entry !== undefined,
    ...(note && other && other !== note
      ? { noteForms: several ? { one: other, many: note } : { one: note, many: other } }
      : {}),
  };
}
