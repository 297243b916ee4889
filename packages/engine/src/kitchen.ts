import { append, createLexicon, type Food, type Locale, memo } from "@finder/core";
import type { Cookbook, Cuisine } from "./cookbook";
import { createRewording } from "./text/rewording";

/** The cookbook with the lookups that planning and writing share. */
export function createKitchen(cookbook: Cookbook) {
  const lexicon = createLexicon(cookbook);
  const kinds = new Map<string, Food[]>();
  for (const food of cookbook.foods) if (food.is) append(kinds, food.is, food);
  const cuisineIds = new Map(
    Object.entries(cookbook.cuisines).flatMap(([id, { countries }]) =>
      countries.map((country) => [country, id] as const),
    ),
  );

  const food = (id: string): Food => {
    const found = lexicon.food(id);
    if (!found) throw new Error(`no food "${id}"`);
    return found;
  };
  /** The food, its parent, and so on up. */
  const lineage = memo((id: string): Food[] => {
    const self = food(id);
    return self.is ? [self, ...lineage(self.is)] : [self];
  });
  const descendants = memo((id: string): Food[] =>
    (kinds.get(id) ?? []).flatMap((kind) => [kind, ...descendants(kind.id)]),
  );
  const cuisineOf = (country: string): Cuisine | undefined =>
    cookbook.cuisines[cuisineIds.get(country) ?? ""];

  const cuisinesOf = memo((home: readonly string[]) => home.map((code) => cuisineIds.get(code)));

  /** From 1 for a dish of the cook's own country down to 0 for one from far away. */
  function closeness(home: readonly string[], country: string): number {
    if (home.includes(country)) return home[0] === country ? 1 : 0.9;
    const cuisines = cuisinesOf(home);
    if (cuisines.includes(cuisineIds.get(country) ?? "")) return 0.6;
    return cuisineOf(country)?.near.some((id) => cuisines.includes(id)) ? 0.3 : 0;
  }

  const rewording = memo((locale: Locale) => createRewording(cookbook.wording, locale));
  return { cookbook, lexicon, food, lineage, descendants, cuisineOf, closeness, rewording };
}

export type Kitchen = ReturnType<typeof createKitchen>;
