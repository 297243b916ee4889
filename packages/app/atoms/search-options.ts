import type { SearchRequest } from "@finder/core";
import { atom } from "jotai";
import { atomWithReset } from "jotai/utils";
import { changePreferencesAtom, preferencesAtom } from "./preferences";

/** `diet.vegetarian` is the cook's own choice, so that it comes back when vegan goes off. */
export type SearchOptions = Pick<SearchRequest, "servings" | "diet" | "maxMinutes">;

/** What was changed on Cook. It never touches the defaults. */
export const overridesAtom = atomWithReset<Partial<SearchOptions>>({});

const defaultServingsAtom = atom((get) => get(preferencesAtom).defaultServings);
const defaultDietAtom = atom((get) => get(preferencesAtom).defaultDiet);
const defaultMaxMinutesAtom = atom((get) => get(preferencesAtom).defaultMaxMinutes);

export const defaultOptionsAtom = atom(
  (get): SearchOptions => ({
    servings: get(defaultServingsAtom),
    diet: get(defaultDietAtom),
    maxMinutes: get(defaultMaxMinutesAtom),
  }),
  (get, set, change: Partial<SearchOptions>): void => {
    const { servings, diet, maxMinutes } = { ...get(defaultOptionsAtom), ...change };
    set(changePreferencesAtom, {
      defaultServings: servings,
      defaultDiet: diet,
      defaultMaxMinutes: maxMinutes,
    });
    // A changed default reaches Cook at once, whatever was chosen there.
    set(overridesAtom, (overrides) => ({ ...overrides, ...change }));
  },
);

export const cookOptionsAtom = atom(
  (get): SearchOptions => ({ ...get(defaultOptionsAtom), ...get(overridesAtom) }),
  (_get, set, change: Partial<SearchOptions>): void =>
    set(overridesAtom, (overrides) => ({ ...overrides, ...change })),
);
