import { atom } from "jotai";
import { resetFormAtom } from "./cook-form";
import { libraryAtom } from "./library";
import { firstPreferencesAtom, preferencesAtom } from "./preferences";
import { inFlightAtom } from "./search";

export const deleteAllDataAtom = atom(null, (get, set) => {
  for (const controller of get(inFlightAtom)) controller.abort();
  get(libraryAtom).erase();
  set(resetFormAtom);
  set(preferencesAtom, get(firstPreferencesAtom));
});
