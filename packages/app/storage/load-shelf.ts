import {
  type Favorite,
  favoriteSchema,
  recipeSchema,
  type SearchRequest,
  searchRequestSchema,
} from "@finder/core";
import { idsIn, keyOf } from "./keys";
import type { Records } from "./records";

/** What History and Favorites list, newest first. Recipes are read only when they are shown. */
export type Shelf = { requests: readonly SearchRequest[]; favorites: readonly Favorite[] };

export const newestFirst = <T>(list: readonly T[], dateOf: (item: T) => string): T[] =>
  list
    .map((item) => ({ item, time: Date.parse(dateOf(item)) }))
    .sort((a, b) => b.time - a.time)
    .map(({ item }) => item);

/** A request that the app was closed on is never resent. */
function failIfPending(records: Records, request: SearchRequest): SearchRequest {
  if (request.status !== "pending") return request;
  const failed: SearchRequest = { ...request, status: "failed", errorCode: "timeout" };
  records.write(keyOf("request", request.id), failed);
  return failed;
}

/** Removes the recipes that a kill between two writes left without a request or favorite. */
function sweep(records: Records, keys: string[], requests: SearchRequest[]): void {
  const held = new Set([...idsIn("favorite", keys), ...requests.flatMap((r) => r.resultIds)]);
  // A damaged request may still list its recipes.
  const damaged = new Set<string | null>(idsIn("request", keys));
  for (const { id } of requests) damaged.delete(id);

  for (const id of idsIn("recipe", keys)) {
    if (held.has(id)) continue;
    const recipe = records.read(keyOf("recipe", id), recipeSchema);
    if (recipe && !damaged.has(recipe.requestId)) records.remove(keyOf("recipe", id));
  }
}

/** Reads the lists at launch, and finishes whatever the last run left half done. */
export function loadShelf(records: Records): Shelf {
  const keys = records.keys();
  const requests = idsIn("request", keys)
    .flatMap((id) => records.read(keyOf("request", id), searchRequestSchema) ?? [])
    .map((request) => failIfPending(records, request));
  const favorites = idsIn("favorite", keys).flatMap(
    (id) => records.read(keyOf("favorite", id), favoriteSchema) ?? [],
  );
  sweep(records, keys, requests);
  return {
    requests: newestFirst(requests, ({ createdAt }) => createdAt),
    favorites: newestFirst(favorites, ({ savedAt }) => savedAt),
  };
}
