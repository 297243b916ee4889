import { type Favorite, type Recipe, recipeSchema, type SearchRequest } from "@finder/core";
import { INSTALL_KEY, idsIn, keyOf, USAGE_KEY } from "./keys";
import { loadShelf, newestFirst, type Shelf } from "./load-shelf";
import type { Records } from "./records";

export const HISTORY_LIMIT = 200;
export const UNDO_MS = 5000;

/**
 * Requests, recipes and favorites, and the rules that tie them. A recipe is always written before
 * what points to it and removed after, so a kill leaves at worst an orphan for `loadShelf`.
 */
export function createLibrary(records: Records) {
  let shelf = loadShelf(records);
  const listeners = new Set<() => void>();
  const recipes = new Map<string, Recipe | undefined>();
  /** The timer of each removed favorite that Undo can still bring back. */
  const undoable = new Map<string, ReturnType<typeof setTimeout>>();

  function publish(change: Partial<Shelf>): void {
    shelf = { ...shelf, ...change };
    for (const listener of listeners) listener();
  }

  function recipe(id: string): Recipe | undefined {
    if (!recipes.has(id)) recipes.set(id, records.read(keyOf("recipe", id), recipeSchema));
    return recipes.get(id);
  }

  function putRecipe(value: Recipe): boolean {
    recipes.set(value.id, value);
    return records.write(keyOf("recipe", value.id), value);
  }

  const isKept = (id: string): boolean => undoable.has(id) || records.has(keyOf("favorite", id));

  function dropUnlessHeld(id: string): void {
    if (isKept(id) || shelf.requests.some(({ resultIds }) => resultIds.includes(id))) return;
    records.remove(keyOf("recipe", id));
    recipes.delete(id);
  }

  function removeRequests(ids: readonly string[]): void {
    const gone = new Set(ids);
    const results = shelf.requests.flatMap(({ id, resultIds }) => (gone.has(id) ? resultIds : []));
    for (const kept of results.filter(isKept).flatMap((id) => recipe(id) ?? [])) {
      putRecipe({ ...kept, requestId: null });
    }
    for (const id of ids) records.remove(keyOf("request", id));
    publish({ requests: shelf.requests.filter(({ id }) => !gone.has(id)) });
    for (const id of results) dropUnlessHeld(id);
  }

  function prune(): void {
    const oldest = shelf.requests.slice(HISTORY_LIMIT);
    if (oldest.length > 0) removeRequests(oldest.map(({ id }) => id));
  }

  function endUndo(id: string): void {
    clearTimeout(undoable.get(id));
    undoable.delete(id);
  }

  function putFavorite(favorite: Favorite): void {
    const id = favorite.recipeId;
    if (!records.write(keyOf("favorite", id), favorite)) return;
    endUndo(id);
    const others = shelf.favorites.filter(({ recipeId }) => recipeId !== id);
    publish({ favorites: newestFirst([favorite, ...others], (entry) => entry.savedAt) });
  }

  /** A recipe can outlive its record on an open screen, or have failed to fit the store. */
  const ensureStored = (id: string, known: Recipe | undefined): boolean =>
    records.has(keyOf("recipe", id)) ||
    (known !== undefined && putRecipe({ ...known, requestId: null }));

  // The last run may have been killed between storing a request and pruning.
  prune();

  return {
    shelf: (): Shelf => shelf,
    recipe,
    removeRequests,

    addFavorite(saved: Recipe): void {
      if (ensureStored(saved.id, saved))
        putFavorite({ recipeId: saved.id, savedAt: new Date().toISOString() });
    },

    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    addRequest(request: SearchRequest): void {
      const stored = records.write(keyOf("request", request.id), request);
      publish({ requests: [request, ...shelf.requests] });
      // An old request makes way only for one that is safely stored.
      if (stored) prune();
    },

    /** Stores how a request ended. If the store is full, the results last until the app closes. */
    settleRequest(request: SearchRequest, results: readonly Recipe[]): void {
      if (!shelf.requests.some(({ id }) => id === request.id)) return;
      if (results.map(putRecipe).every(Boolean)) {
        records.write(keyOf("request", request.id), request);
      }
      publish({ requests: shelf.requests.map((old) => (old.id === request.id ? request : old)) });
    },

    /** Returns the way to undo it, which restores the favorite's place in the list. */
    removeFavorite(id: string): () => void {
      const favorite = shelf.favorites.find(({ recipeId }) => recipeId === id);
      const saved = recipe(id);
      const release = (): void => {
        endUndo(id);
        dropUnlessHeld(id);
      };
      endUndo(id);
      undoable.set(id, setTimeout(release, UNDO_MS));
      records.remove(keyOf("favorite", id));
      publish({ favorites: shelf.favorites.filter((entry) => entry !== favorite) });
      return () => favorite && ensureStored(id, saved) && putFavorite(favorite);
    },

    /** Removes every record, damaged ones too, but the install id and today's count. */
    erase(): void {
      for (const id of [...undoable.keys()]) endUndo(id);
      for (const id of idsIn("favorite", records.keys())) records.remove(keyOf("favorite", id));
      removeRequests(idsIn("request", records.keys()));
      for (const key of records.keys()) {
        if (key !== INSTALL_KEY && key !== USAGE_KEY) records.remove(key);
      }
      recipes.clear();
      publish({ favorites: [] });
    },
  };
}
