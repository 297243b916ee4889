import {
  type Food,
  fold,
  formOf,
  type Gender,
  type Language,
  localeOf,
  nameOf,
  type Place,
  type RecipeIngredient,
  takesPlural,
  unitName,
} from "@finder/core";
import { type Amount, measure, weight } from "./measure";
import type { Choice, Situation } from "./planning/choose";
import { isSeveral } from "./plural";
import { joinPreps, joinsName, prepFor, withAdjective } from "./preps";
import { about, brandNote, productName } from "./product";
import { type Scope, writePhrase } from "./text/sentence";

// A note agrees with these units, not with the food: "2 dientes de ajo, picados".
const PIECE_GENDERS: Record<string, Partial<Record<Language, Gender>>> = {
  clove: { es: "m", pt: "m", fr: "f", it: "m" },
  stalk: { es: "m", pt: "m", fr: "f", it: "m" },
  leaf: { es: "f", pt: "f", fr: "f", it: "f" },
};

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
  const several = count
    ? takesPlural(count, place.language)
    : isSeveral(amount, product.food, place.language);
  const noun = nameOf(product.food, localeOf(place)).full;

  const prepText = (id: string, subject: Scope): string =>
    writePhrase(prepFor(kitchen, id, product.food, localeOf(place)), subject) ?? "";
  const nameFor = (plural: boolean): string =>
    withoutUnitWord(productName(product, plural && !piece, scope), amount, product.food, place);
  const plainName = nameFor(several);
  // A counted name changes with the servings on the phone, and its adjective would not follow.
  const adjective = count ? undefined : item.preps.find((id) => joinsName(id, product.food));
  const described =
    adjective &&
    withAdjective(kitchen, plainName, prepText(adjective, about(noun, several, scope)), place);
  const name = described || plainName;

  // Half a tomato is not halved again.
  const wanted = item.preps.filter((id) => !(id.startsWith("halved") && (count ?? 1) < 1));
  const noteFor = (plural: boolean): string | null => {
    const subject = about(piece ? { one: "", many: "", gender: piece } : noun, plural, scope);
    const preps = joinPreps(
      wanted.map((id) => ({ id, text: prepText(id, subject) })),
      plural === several ? name : nameFor(plural),
      place.language,
    );
    const brand = brandNote(product, diets, subject);
    return preps && brand ? `${preps} (${brand})` : preps || brand;
  };
  const note = noteFor(several);
  const other = count && note ? noteFor(!several) : null;
  return {
    name,
    ...amount,
    note,
    fromPantry: choice.entry !== undefined,
    ...(note && other && other !== note
      ? { noteForms: several ? { one: other, many: note } : { one: note, many: other } }
      : {}),
  };
}
