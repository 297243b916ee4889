import {
  type Food,
  fold,
  forLocale,
  formOf,
  type Gender,
  identify,
  type Language,
  type Locale,
  localeOf,
  nameOf,
  type Place,
  type RecipeIngredient,
  takesPlural,
  unitName,
} from "@finder/core";
import type { Kitchen } from "./kitchen";
import { type Amount, measure, weight } from "./measure";
import type { Choice, Situation } from "./planning/choose";
import { isSeveral } from "./plural";
import { about, brandNote, productName } from "./product";
import { hasAnd, joinList } from "./text/articles";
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

// Preps that say what to have ready, not what to do to it.
const ADJECTIVES = "dried stale ripe very-ripe cold ice-cold lukewarm hot boiling".split(" ");

/** "Dried thyme" and not "thyme, dried", where the phone reads that as the same food. */
function withAdjective(
  { lexicon }: Kitchen,
  name: string,
  adjective: string,
  place: Place,
): string | undefined {
  // German lists put it after a comma.
  if (place.language === "de") return undefined;
  const joined = place.language === "en" ? `${adjective} ${name}` : `${name} ${adjective}`;
  const foodOf = (text: string) => identify(lexicon, text, localeOf(place))?.food;
  return foodOf(joined) === foodOf(name) ? joined : undefined;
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

  const prepText = (id: string, subject: Scope): string | undefined =>
    writePhrase(prepFor(kitchen, id, product.food, localeOf(place)), subject);
  const name = withoutUnitWord(
    productName(product, several && !piece, scope),
    amount,
    product.food,
    place,
  );
  // A counted name changes with the servings on the phone, and its adjective would not follow.
  const adjective = count ? undefined : item.preps.find((id) => ADJECTIVES.includes(id));
  const described =
    adjective &&
    withAdjective(kitchen, name, prepText(adjective, about(noun, several, scope)) ?? "", place);

  const noteFor = (plural: boolean): string | null => {
    const subject = about(piece ? { one: "", many: "", gender: piece } : noun, plural, scope);
    // Half a tomato is not halved again.
    const isMoot = (id: string): boolean =>
      (id.startsWith("halved") && (count ?? 1) < 1) || (id === adjective && Boolean(described));
    const ids = item.preps.filter((id) => !isMoot(id));
    const preps = ids.flatMap((id) => prepText(id, subject) || []);
    const isPair =
      preps.length === 2 &&
      ids.every((id) => !/^(?:for|to)-/.test(id)) &&
      preps.every((prep) => !hasAnd(prep, place.language));
    return (
      [...(isPair ? [joinList(preps, place.language)] : preps), brandNote(product, diets, subject)]
        .filter(Boolean)
        .join(", ") || null
    );
  };
  const note = noteFor(several);
  const other = count && note ? noteFor(!several) : null;
  return {
    name: described || name,
    ...amount,
    note,
    fromPantry: choice.entry !== undefined,
    ...(note && other && other !== note
      ? { noteForms: several ? { one: other, many: note } : { one: note, many: other } }
      : {}),
  };
}
