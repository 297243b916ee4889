import {
  type Food,
  forLocale,
  identify,
  type Language,
  type Locale,
  localeOf,
  type Place,
} from "@finder/core";
import type { Kitchen } from "./kitchen";
import { hasAnd, joinList } from "./text/articles";

/** A prep's wording, which may depend on the food: French onions are "émincés", not "en tranches". */
export function prepFor(
  { cookbook, lineage }: Kitchen,
  id: string,
  food: Food,
  locale: Locale,
): string {
  const isFor = (kind: string): boolean =>
    kind === food.group || lineage(food.id).some((it) => it.id === kind);
  const special = cookbook.prepWording[id]?.find(
    (wording) => forLocale(wording, locale) !== undefined && wording.for.some(isFor),
  );
  return forLocale(special ?? cookbook.preps[id] ?? {}, locale) ?? "";
}

// Preps that say what to have ready, not what to do to it.
const KINDS = ["dried", "stale", "ripe", "very-ripe"];
const HEATS = ["cold", "ice-cold", "lukewarm", "hot", "boiling"];
const ADJECTIVES = [...KINDS, ...HEATS];

/** "Hot water", but not "hot stock", which would read oddly among the things to buy. */
export const joinsName = (id: string, { staple }: Food): boolean =>
  (staple ? ADJECTIVES : KINDS).includes(id);

/** "Dried thyme" and not "thyme, dried", where the phone reads that as the same food. */
export function withAdjective(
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

const isAction = (id: string): boolean => !/^(?:for|to)-/.test(id) && !ADJECTIVES.includes(id);

/** The preps as one note, without any that the name says already: "plátanos maduros". */
export function joinPreps(
  preps: { id: string; text: string }[],
  name: string,
  language: Language,
): string {
  const needed = preps.filter(({ text }) => text && !` ${name} `.includes(` ${text} `));
  const texts = needed.map(({ text }) => text);
  const isPair =
    needed.length === 2 && needed.every(({ id, text }) => isAction(id) && !hasAnd(text, language));
  return isPair ? joinList(texts, language) : texts.join(", ");
}
