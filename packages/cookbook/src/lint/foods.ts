import {
  type Food,
  fold,
  formsOf,
  identify,
  LOCALES,
  type Locale,
  nameOf,
  parseName,
} from "@finder/core";
import type { Kitchen } from "@finder/engine";

type ReportFood = (food: Food, field: string, cause: string) => void;

const NOUN = /^[^/()[\],]+(?:\/[^/()[\],]+)?$/;

function checkLine(locale: Locale, line: string): string | undefined {
  const nouns = (line.split(/[|^]/)[0] ?? "").split(/[>=]/).map((noun) => noun.trim());
  if (!nouns.every((noun) => NOUN.test(noun))) return "expected `name` or `singular/plural`";
  const gender = locale.startsWith("de") ? / (?:[mfn]p?|p)$/ : / [mf]p?$/;
  const unmarked = !locale.startsWith("en") && nouns.find((noun) => !gender.test(noun));
  return unmarked ? `"${unmarked}" has no gender` : undefined;
}

function checkUniqueNames(foods: Food[], locale: Locale, report: ReportFood): void {
  const owners = new Map<string, Food>();
  for (const food of foods) {
    const line = food.names[locale];
    const name = line ? parseName(line) : undefined;
    for (const phrase of name ? [...formsOf(name.full), ...name.aliases] : []) {
      const owner = owners.get(fold(phrase)) ?? food;
      owners.set(fold(phrase), owner);
      if (owner === food) continue;
      report(food, locale, `"${phrase}" also names ${owner.id}`);
      report(owner, locale, `"${phrase}" also names ${food.id}`);
    }
  }
}

/** What we print must be read back, by the phone's diet check, as the same food. */
function checkReadsBack(
  { lexicon }: Kitchen,
  food: Food,
  locale: Locale,
  report: ReportFood,
): void {
  const { full } = nameOf(food, locale);
  for (const form of formsOf(full)) {
    const read = identify(lexicon, form, locale)?.food;
    if (read !== food) report(food, locale, `"${form}" is read as ${read?.id ?? "no food"}`);
  }
}

export function lintFoods(kitchen: Kitchen, report: ReportFood): void {
  const { foods } = kitchen.cookbook;
  for (const locale of LOCALES) {
    checkUniqueNames(foods, locale, report);
    for (const food of foods) {
      const line = food.names[locale];
      const fault = line && checkLine(locale, line);
      if (fault) report(food, locale, fault);
      checkReadsBack(kitchen, food, locale, report);
    }
  }
}
