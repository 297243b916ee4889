import {
  effectiveDiet,
  type GenerateRequest,
  MAX_EXCLUDED,
  type Recipe,
  type SearchRequest,
} from "@finder/core";
import { atom } from "jotai";
import { ask, failure, type Outcome } from "../generator/ask";
import { spendGeneration } from "../storage/install";
import { trackAtom } from "./analytics";
import { libraryAtom } from "./library";
import { placeAtom } from "./preferences";
import type { SearchOptions } from "./search-options";
import { installIdAtom, recordsAtom, servicesAtom } from "./services";

/** What the cook asks for. The language and country are always the current ones. */
export type Query = SearchOptions &
  Pick<SearchRequest, "mode" | "ingredients" | "dishName" | "exclude">;

/** The same query, for recipes not shown yet. Once the generator repeats itself, it starts over. */
export function queryForMore(query: Query, shown: readonly Pick<Recipe, "sourceRef">[]): Query {
  const refs = shown.flatMap(({ sourceRef }) => sourceRef ?? []);
  const earlier = refs.every((ref) => query.exclude.includes(ref)) ? [] : query.exclude;
  return { ...query, exclude: [...new Set([...earlier, ...refs])].slice(-MAX_EXCLUDED) };
}

function bodyOf(request: SearchRequest): GenerateRequest {
  const { mode, ingredients, dishName, servings, diet, maxMinutes, language, country } = request;
  const options = { servings, diet, maxMinutes, language, country, exclude: request.exclude };
  return mode === "dish"
    ? { mode, dishName: dishName ?? "", ...options }
    : { mode, ingredients, ...options };
}

export const inFlightAtom = atom(() => new Set<AbortController>());

const settleAtom = atom(null, (get, set, request: SearchRequest, outcome: Outcome) => {
  const { errorCode, pantry = [], reason = null, suggestions = [] } = outcome;
  const recipes = outcome.recipes.map(
    (content): Recipe => ({
      ...content,
      id: get(servicesAtom).newId(),
      requestId: request.id,
      createdAt: new Date().toISOString(),
    }),
  );
  const status = errorCode ? "failed" : "done";
  const resultIds = recipes.map(({ id }) => id);
  get(libraryAtom).settleRequest(
    { ...request, status, errorCode, resultIds, pantry, reason, suggestions },
    recipes,
  );
  set(trackAtom, errorCode ? "search_failed" : "search_done");
});

const runAtom = atom(null, async (get, set, request: SearchRequest) => {
  if (!spendGeneration(get(recordsAtom))) return set(settleAtom, request, failure("rate_limited"));
  const controller = new AbortController();
  const call = { installId: get(installIdAtom), requestId: request.id, body: bodyOf(request) };
  get(inFlightAtom).add(controller);
  const outcome = await ask(get(servicesAtom).generator, call, controller);
  get(inFlightAtom).delete(controller);
  set(settleAtom, request, outcome);
});

/** Stores a request, sets it going and gives its id. Offline, there is no request and no id. */
export const startSearchAtom = atom(null, async (get, set, query: Query) => {
  const { generator, newId } = get(servicesAtom);
  if (!(await generator.isOnline())) return undefined;
  const request: SearchRequest = {
    ...query,
    ...get(placeAtom),
    id: newId(),
    diet: effectiveDiet(query.diet),
    status: "pending",
    errorCode: null,
    createdAt: new Date().toISOString(),
    resultIds: [],
    pantry: [],
    reason: null,
    suggestions: [],
  };
  get(libraryAtom).addRequest(request);
  void set(runAtom, request);
  return request.id;
});
