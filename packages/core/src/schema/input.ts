import * as z from "zod";
import { isCountry } from "../countries";
import { LANGUAGES } from "../locale";
import { fold } from "../text";

export const MAX_INGREDIENTS = 20;
export const MAX_INGREDIENT_LENGTH = 40;
const MIN_DISH_LENGTH = 2;
export const MAX_DISH_LENGTH = 80;
export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;
export const TIME_LIMITS = [15, 30, 45, 60, 90, 120] as const;

export const languageSchema = z.enum(LANGUAGES);
export const countrySchema = z.string().refine(isCountry, "expected an ISO 3166-1 alpha-2 code");
export const servingsSchema = z.int().min(MIN_SERVINGS).max(MAX_SERVINGS);
export const maxMinutesSchema = z.int().positive().nullable();
export const dishNameSchema = z.string().trim().min(MIN_DISH_LENGTH).max(MAX_DISH_LENGTH);
export const ingredientsSchema = z
  .array(z.string().trim().min(1).max(MAX_INGREDIENT_LENGTH))
  .min(1)
  .max(MAX_INGREDIENTS);

// A comma between two digits is a decimal mark: "1,5 kg".
const SEPARATOR = /[;\n\r\t\u2028\u2029•、，]|,(?!\d)|(?<!\d),/;
const LIST_MARKERS = /^(?:(?:[-–—*·▢☐✓✔]|\[[ x]?\]|\d{1,2}[.)](?=\s))\s*)+/i;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060]/g;
const AND = / (?:and|&|\+|y|e|ed|et|und) /i;

/** The entries of a typed or pasted list, without bullets or stray spaces. */
export const splitEntries = (text: string): string[] =>
  text
    .normalize("NFC")
    .replace(INVISIBLE, "")
    .split(SEPARATOR)
    .map((entry) => entry.replace(/\s+/g, " ").trim().replace(LIST_MARKERS, ""))
    .filter(Boolean);

/** "Eggs and onion" is two entries, but "sweet and sour sauce" is one. */
function splitAtAnd(entry: string, isFood: (name: string) => boolean): string[] {
  const parts = entry.split(AND);
  const isList =
    parts.length > 1 && parts.length <= MAX_INGREDIENTS && !isFood(entry) && parts.every(isFood);
  return isList ? parts : [entry];
}

export type Refusal = { entry: string; reason: "too_long" | "too_many" };

/** Adds the entries of `text` to a list. Duplicates are ignored; the rest that don't fit say why. */
export function addEntries(
  current: readonly string[],
  text: string,
  isFood: (name: string) => boolean = () => false,
): { ingredients: string[]; refused: Refusal[] } {
  const keyOf = (entry: string): string => fold(entry) || entry;
  const ingredients = [...current];
  const seen = new Set(current.map(keyOf));
  const refused: Refusal[] = [];
  for (const entry of splitEntries(text).flatMap((it) => splitAtAnd(it, isFood))) {
    if (seen.has(keyOf(entry))) continue;
    seen.add(keyOf(entry));
    if (entry.length > MAX_INGREDIENT_LENGTH) refused.push({ entry, reason: "too_long" });
    else if (ingredients.length >= MAX_INGREDIENTS) refused.push({ entry, reason: "too_many" });
    else ingredients.push(entry);
  }
  return { ingredients, refused };
}
