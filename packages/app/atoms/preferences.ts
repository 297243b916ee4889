import { localeOf, NO_DIET, type Place, type Preferences, preferencesSchema } from "@finder/core";
import { atom } from "jotai";
import { atomWithDefault } from "jotai/utils";
import { PREFERENCES_KEY } from "../storage/keys";
import { recordsAtom, servicesAtom } from "./services";

export const firstPreferencesAtom = atom(
  (get): Preferences => ({
    ...get(servicesAtom).devicePlace,
    defaultServings: 2,
    defaultDiet: NO_DIET,
    defaultMaxMinutes: null,
    analyticsEnabled: false,
    onboarded: false,
  }),
);

export const preferencesAtom = atomWithDefault(
  (get): Preferences =>
    get(recordsAtom).read(PREFERENCES_KEY, preferencesSchema) ?? get(firstPreferencesAtom),
);

/** The change applies even if the store is full, which the cook is told. */
export const changePreferencesAtom = atom(null, (get, set, change: Partial<Preferences>) => {
  const preferences = { ...get(preferencesAtom), ...change };
  get(recordsAtom).write(PREFERENCES_KEY, preferences);
  set(preferencesAtom, preferences);
});

export const onboardedAtom = atom((get) => get(preferencesAtom).onboarded);

const languageAtom = atom((get) => get(preferencesAtom).language);
const countryAtom = atom((get) => get(preferencesAtom).country);

export const placeAtom = atom(
  (get): Place => ({ language: get(languageAtom), country: get(countryAtom) }),
);

export const localeAtom = atom((get) => localeOf(get(placeAtom)));
