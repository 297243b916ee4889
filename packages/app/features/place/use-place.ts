import type { Place } from "@finder/core";
import { useAtomValue, useSetAtom } from "jotai";
import { trackAtom } from "../../atoms/analytics";
import { changePreferencesAtom, placeAtom } from "../../atoms/preferences";

export function usePlace(): [Place, (change: Partial<Place>) => void] {
  const changePreferences = useSetAtom(changePreferencesAtom);
  const track = useSetAtom(trackAtom);
  const changePlace = (change: Partial<Place>): void => {
    changePreferences(change);
    track("locale_changed");
  };
  return [useAtomValue(placeAtom), changePlace];
}
