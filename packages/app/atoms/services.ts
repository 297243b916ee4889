import type { EventName, Place } from "@finder/core";
import { atom, createStore } from "jotai";
import type { RecipeGenerator } from "../generator/recipe-generator";
import { loadInstallId } from "../storage/install";
import { createRecords, type KeyValueStore } from "../storage/records";

/** All that the app's state needs from outside. Tests pass their own. */
export type Services = {
  storage: KeyValueStore;
  generator: RecipeGenerator;
  devicePlace: Place;
  newId: () => string;
  sendEvent: (name: EventName, installId: string) => void;
  onWriteFailed: () => void;
};

// It holds a value before anything can read it, since only `createAppStore` makes stores.
export const servicesAtom = atom(undefined as unknown as Services);

export const recordsAtom = atom((get) => {
  const { storage, onWriteFailed } = get(servicesAtom);
  return createRecords(storage, onWriteFailed);
});

export const installIdAtom = atom((get) =>
  loadInstallId(get(recordsAtom), get(servicesAtom).newId),
);

export type AppStore = ReturnType<typeof createStore>;

/** One run of the app. */
export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(servicesAtom, services);
  return store;
}
