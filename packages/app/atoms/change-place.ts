import type { Place } from "@finder/core";
import { atom } from "jotai";
import { trackAtom } from "./analytics";
import { changePreferencesAtom } from "./preferences";

export const changePlaceAtom = atom(null, (_get, set, change: Partial<Place>) => {
  set(changePreferencesAtom, change);
  set(trackAtom, "locale_changed");
});
