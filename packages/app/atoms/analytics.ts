import type { EventName } from "@finder/core";
import { atom } from "jotai";
import { preferencesAtom } from "./preferences";
import { installIdAtom, servicesAtom } from "./services";

/** The only way that an event leaves the device. */
export const trackAtom = atom(null, (get, _set, name: EventName) => {
  if (get(preferencesAtom).analyticsEnabled) get(servicesAtom).sendEvent(name, get(installIdAtom));
});
