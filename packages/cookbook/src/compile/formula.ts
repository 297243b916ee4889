import {
  type Diet,
  formsOf,
  LANGUAGES,
  type Language,
  nameOf,
  withImplied,
  wordsOf,
} from "@finder/core";
import { type Formula, type Item, minutesOf, type Slot } from "@finder/engine";
import { attempt, type Report } from "../problems";
import { parseItem, type Vocabulary } from "./item-line";
import type { FillerLists, RecordSource, SlotSource, TextSource } from "./record-schema";
import { splitLocales } from "./schemas";
import { parseStep } from "./step-line";

export type Context = Vocabulary & { fillerLists: FillerLists };

const BAKED = "cake cheesecake muffin tart cookie brownie pastry doughnut sweet-bread bread quiche";
const SET_BY_EGGS =
  "pancake waffle custard pudding mousse ice-cream dessert sauce gnocchi filled-pasta";
const isIn = (families: string, family: string): boolean => families.split(" ").includes(family);

// A single serving boils dry over this many minutes.
const LONG_COOKING = 75;

function parseLines<T>(
  lines: Record<string, string>,
  field: string,
  report: Report,
  parse: (key: string, line: string) => T,
): T[] {
  return Object.entries(lines).flatMap(
    ([key, line]) => attempt(report, `${field}.${key}`, () => parse(key, line)) ?? [],
  );
}

function compileSlot(key: string, source: SlotSource, context: Context, report: Report): Slot {
  const [min = 0, max = min] = source.pick.split("-").map(Number);
  const role = source.role ?? (source.seasoning ? "minor" : "main");
  const lines = { ...source.from };
  for (const name of source.use) {
    const list = context.fillerLists[name];
    if (!list) report(`slots.${key}.use`, `no filler list "${name}"`);
    for (const [food, line] of Object.entries(list ?? {})) lines[food] ??= line;
  }
  const fillers = parseLines(lines, `slots.${key}`, report, (food, line) =>
    parseItem(food, line, role, context),
  );
  return { key, min, max, usually: source.usually, seasoning: source.seasoning, fillers };
}

/** Marks an item that the title spells out, so that cod is never hake in "Cod fritters". */
function withTitleWord(item: Item, title: string, { lexicon }: Context): Item {
  const food = lexicon.food(item.foods[0] as string);
  const inTitle = wordsOf(title.replace(/\{[^}]*\}/g, " "));
  const words = food ? formsOf(nameOf(food, "en").full).flatMap(wordsOf) : [];
  const titled = words.find((word) => word.length > 2 && inTitle.includes(word));
  return titled ? { ...item, titled } : item;
}

function compileText({ title, aka: _aka, tips, serve, ...steps }: TextSource) {
  const text = { title, tips, serve, steps: steps as Record<string, string> };
  return Object.fromEntries(Object.entries(text).filter(([, value]) => value !== undefined));
}

function promisedBy(name: string): Diet[] {
  if (/\bvegan\b/i.test(name)) return withImplied(["vegan"]);
  return /\b(?:vegetarian|veggie|meat-free|meatless)\b/i.test(name) ? ["vegetarian"] : [];
}

function akaOf(source: RecordSource, language: Language): string[] {
  const texts = Object.entries(splitLocales(source).localized) as [string, TextSource][];
  const own = texts.filter(([locale]) => locale.startsWith(language));
  return [...own.flatMap(([, { aka }]) => aka ?? []), ...source.aka];
}

/** Turns a record into a formula. Its titles join its names once they can be written. */
export function compileFormula(
  source: RecordSource,
  identity: Pick<Formula, "dish" | "variant" | "kind" | "dropped">,
  context: Context,
  report: Report,
): Formula {
  const { family, serves, needs, apart, palettes, classic } = source;
  const texts = Object.entries(splitLocales(source).localized) as [string, TextSource][];
  const formula: Formula = {
    id: [identity.dish, identity.variant].filter(Boolean).join("/"),
    ...identity,
    diets:
      identity.kind === "technique" ? [] : promisedBy(`${identity.variant} ${source.en?.title}`),
    family,
    classic,
    serves,
    component: source.component,
    fewest: source.fewest,
    needs,
    apart,
    palettes,
    home: source.home ?? [],
    least: 1,
    exact: isIn(`${BAKED} ${SET_BY_EGGS}`, family),
    difficulty: source.difficulty ?? "easy",
    prepMinutes: source.prep ?? 0,
    items: parseLines(source.items, "items", report, (key, line) =>
      withTitleWord(parseItem(key, line, "main", context), source.en?.title ?? "", context),
    ),
    slots: Object.entries(source.slots).map(([key, slot]) =>
      compileSlot(key, slot, context, report),
    ),
    steps: parseLines(source.steps, "steps", report, parseStep),
    text: Object.fromEntries(texts.map(([locale, text]) => [locale, compileText(text)])),
    names: Object.fromEntries(
      LANGUAGES.map((language) => [language, akaOf(source, language)]),
    ) as Formula["names"],
  };
  const slow = minutesOf({ formula, choices: [], extras: [] }, serves) >= LONG_COOKING;
  formula.least = source.least ?? (isIn(BAKED, family) ? Math.ceil(serves / 2) : slow ? 2 : 1);
  return formula;
}
