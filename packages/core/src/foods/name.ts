import { forLocale, type Locale } from "../locale";
import { memo } from "../memo";
import type { Food } from "./food";

export type Gender = "m" | "f" | "n";

/** A mass noun has no `many`, and a noun used only in the plural has no `one`. */
export type Noun = { one?: string; many?: string; gender: Gender };

export type FoodName = { full: Noun; short: Noun; titled?: Noun; stem?: string; aliases: string[] };

function parseNoun(text: string): Noun {
  const [, forms = "", mark = ""] = /^(.*?)(?: ([mfn]p?|p))?$/.exec(text.trim()) ?? [];
  const [first, second] = forms.split("/").map((form) => form.trim());
  const gender = (mark.replace("p", "") || "n") as Gender;
  return mark.endsWith("p") ? { many: first, gender } : { one: first, many: second, gender };
}

/** Reads `NAME [> SHORT] [= TITLE] [^STEM] [| ALIAS, ALIAS]`. */
export const parseName = memo((line: string): FoodName => {
  const [names = "", aliases = ""] = line.split("|");
  const [nouns = "", stem] = names.split("^");
  const [inProse = "", titled] = nouns.split("=");
  const [full = "", short = full] = inProse.split(">");
  return {
    full: parseNoun(full),
    short: parseNoun(short),
    titled: titled ? parseNoun(titled) : undefined,
    stem: stem?.trim(),
    aliases: aliases
      .split(",")
      .map((alias) => alias.trim())
      .filter(Boolean),
  };
});

export const nameOf = (food: Food, locale: Locale): FoodName =>
  parseName(forLocale(food.names, locale) ?? food.id);

/** The noun in the number asked for, or in the only one that it has. */
export const formOf = (noun: Noun, plural: boolean): string =>
  (plural ? (noun.many ?? noun.one) : (noun.one ?? noun.many)) ?? "";

export const formsOf = ({ one, many }: Noun): string[] =>
  [one, many].filter((form): form is string => form !== undefined);

/** Whether one piece is more than a recipe uses, so that it is "cauliflower" but "eggs". */
export const isLarge = ({ pieceG = 0 }: Food): boolean => pieceG >= 400;

/** The name as a shopping list has it: "eggs", "rice", but "cauliflower". */
export const listName = (food: Food, locale: Locale): string =>
  formOf(nameOf(food, locale).full, !isLarge(food));
