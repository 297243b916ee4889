import { randomUUID } from "node:crypto";
import { NO_DIET, type SearchRequest } from "@finder/core";
import { libraryAtom } from "../../atoms/library";
import { type Query, startSearchAtom } from "../../atoms/search";
import { createAppStore } from "../../atoms/services";
import { MemoryStorage } from "./memory-storage";
import { seed } from "./seed";
import { StandInGenerator } from "./stand-in-generator";

export const RICE: Query = {
  mode: "ingredients",
  ingredients: ["rice"],
  dishName: null,
  servings: 2,
  diet: NO_DIET,
  maxMinutes: null,
  exclude: [],
};

/** A device's services, with the stand-in for a backend. */
export const testServices = (storage = new MemoryStorage(seed())) => ({
  storage,
  generator: new StandInGenerator(),
  devicePlace: { language: "en", country: "GB" } as const,
  newId: randomUUID,
  sendEvent: jest.fn(),
  onWriteFailed: jest.fn(),
});

/** One run of the app without its screens. It needs Jest's fake timers. */
export function launch(storage?: MemoryStorage) {
  const services = testServices(storage);
  const store = createAppStore(services);
  const library = store.get(libraryAtom);
  const latest = (): SearchRequest => library.shelf().requests[0];

  /** Searches, and gives the request once everything that needs no waiting has happened. */
  async function search(change: Partial<Query> = {}): Promise<SearchRequest> {
    await store.set(startSearchAtom, { ...RICE, ...change });
    await jest.advanceTimersByTimeAsync(1);
    return latest();
  }

  return { ...services, store, library, latest, search };
}
