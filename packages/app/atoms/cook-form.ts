import {
  addEntries,
  dishNameSchema,
  identify,
  type Refusal,
  type SearchRequest,
} from "@finder/core";
import { lexicon } from "@finder/core/bundled";
import { atom } from "jotai";
import { atomWithReset, RESET } from "jotai/utils";
import { localeAtom } from "./preferences";
import type { Query } from "./search";
import { cookOptionsAtom, overridesAtom } from "./search-options";

export const modeAtom = atomWithReset<SearchRequest["mode"]>("ingredients");
export const ingredientsAtom = atomWithReset<string[]>([]);
export const dishNameAtom = atomWithReset("");

/** The ingredient field: its text, and why the last attempt to add left that text there. */
export const entryAtom = atomWithReset<{ text: string; refusal?: Refusal["reason"] }>({ text: "" });

/** Turns text into chips. What is refused stays in the field; returns whether all was taken. */
export const addEntriesAtom = atom(null, (get, set, text: string = get(entryAtom).text) => {
  if (text === "") return true;
  const isFood = (name: string): boolean => identify(lexicon, name, get(localeAtom)) !== undefined;
  const { ingredients, refused } = addEntries(get(ingredientsAtom), text, isFood);
  set(ingredientsAtom, ingredients);
  set(entryAtom, {
    text: refused.map(({ entry }) => entry).join(", "),
    refusal: refused[0]?.reason,
  });
  return refused.length === 0;
});

/** The names that would still make a new chip. */
export const withoutEntered = (names: string[], entered: string[]): string[] =>
  names.filter((name) => addEntries(entered, name).ingredients.length > entered.length);

export const canGenerateAtom = atom((get) =>
  get(modeAtom) === "dish"
    ? dishNameSchema.safeParse(get(dishNameAtom)).success
    : addEntries(get(ingredientsAtom), get(entryAtom).text).ingredients.length > 0,
);

/** The form as a query, with any text still in the field. Nothing if that text is refused. */
export const submitFormAtom = atom(null, (get, set): Query | undefined => {
  const mode = get(modeAtom);
  if (!get(canGenerateAtom) || (mode === "ingredients" && !set(addEntriesAtom))) return undefined;
  return {
    mode,
    ingredients: mode === "ingredients" ? get(ingredientsAtom) : [],
    dishName: mode === "dish" ? get(dishNameAtom).trim() : null,
    exclude: [],
    ...get(cookOptionsAtom),
  };
});

/** "Run again". What was typed for the other mode stays. */
export const fillFormAtom = atom(null, (_get, set, request: SearchRequest) => {
  const { mode, ingredients, dishName, servings, diet, maxMinutes } = request;
  set(modeAtom, mode);
  set(cookOptionsAtom, { servings, diet, maxMinutes });
  if (mode === "dish") return set(dishNameAtom, dishName ?? "");
  set(ingredientsAtom, ingredients);
  set(entryAtom, RESET);
});

export const resetFormAtom = atom(null, (_get, set) => {
  set(modeAtom, RESET);
  set(ingredientsAtom, RESET);
  set(dishNameAtom, RESET);
  set(entryAtom, RESET);
  set(overridesAtom, RESET);
});
