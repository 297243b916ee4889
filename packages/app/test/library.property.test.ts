import type { Favorite, Recipe, SearchRequest } from "@finder/core";
import fc from "fast-check";
import { HISTORY_LIMIT, UNDO_MS } from "../storage/library";
import { launch } from "./support/launch";
import { MemoryStorage } from "./support/memory-storage";
import { seed } from "./support/seed";

const KINDS = [
  "generate",
  "favorite",
  "unfavorite",
  "undo",
  "wait",
  "delete",
  "clear",
  "restart",
] as const;

type Step = { kind: (typeof KINDS)[number]; pick: number; killAfter: number | null };

const steps: fc.Arbitrary<Step[]> = fc.array(
  fc.record({
    kind: fc.constantFrom(...KINDS),
    // A negative pick counts from the oldest, which pruning takes next.
    pick: fc.integer({ min: -3, max: 3 }),
    killAfter: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, fc.nat(8)),
  }),
  { maxLength: 30, size: "max" },
);

function expectConsistent(storage: MemoryStorage, saved: Set<string>): void {
  const requests = storage.table<SearchRequest>("request");
  const recipes = storage.table<Recipe>("recipe");
  const favorites = storage.table<Favorite>("favorite").map(({ recipeId }) => recipeId);
  const held = new Set([...favorites, ...requests.flatMap(({ resultIds }) => resultIds)]);
  const owners = new Set([null, ...requests.map(({ id }) => id)]);

  expect(favorites.sort()).toEqual([...saved].sort());
  expect(recipes.map(({ id }) => id).sort()).toEqual([...held].sort());
  expect(recipes.filter(({ requestId }) => !owners.has(requestId))).toEqual([]);
  expect(requests.length).toBeLessThanOrEqual(HISTORY_LIMIT);
}

async function play(requests: number, script: Step[]): Promise<void> {
  const storage = new MemoryStorage(seed({ requests }));
  let app = launch(storage);
  let undos: [id: string, undo: () => void][] = [];
  /** What the cook believes is saved. */
  const saved = new Set<string>();

  /** Does a step, and gives the recipe whose heart it touched. */
  async function perform({ kind, pick }: Step): Promise<string | undefined> {
    const { library } = app;
    const shelf = library.shelf();
    const request = shelf.requests.at(pick);
    if (kind === "generate") await app.search();
    if (kind === "wait") jest.advanceTimersByTime(UNDO_MS / 2);
    if (kind === "delete" && request) library.removeRequests([request.id]);
    if (kind === "clear") library.removeRequests(shelf.requests.map(({ id }) => id));
    if (kind === "favorite") {
      const recipe = library.recipe(request?.resultIds.at(pick) ?? "");
      if (recipe) library.addFavorite(recipe);
      if (recipe) saved.add(recipe.id);
      return recipe?.id;
    }
    if (kind === "unfavorite") {
      const id = shelf.favorites.at(pick)?.recipeId;
      if (id) undos.push([id, library.removeFavorite(id)]);
      if (id) saved.delete(id);
      return id;
    }
    const [id, undo] = (kind === "undo" && undos.pop()) || [];
    undo?.();
    if (id) saved.add(id);
    return id;
  }

  for (const step of script) {
    storage.changesLeft = step.killAfter ?? Number.POSITIVE_INFINITY;
    const touched = await perform(step);
    if (step.kind !== "restart" && step.killAfter === null) continue;

    // The tap that was killed may have counted or not; no other favorite may change.
    if (touched) saved[storage.getString(`favorite.${touched}`) ? "add" : "delete"](touched);
    jest.clearAllTimers();
    storage.changesLeft = Number.POSITIVE_INFINITY;
    app = launch(storage);
    undos = [];
    expectConsistent(storage, saved);
  }
  jest.runAllTimers();
  expectConsistent(storage, saved);
}

it.each([
  ["an almost empty history", 2, 150],
  ["a full history", HISTORY_LIMIT, 25],
])("loses no favorite and leaves no orphan, from %s", async (_start, requests, numRuns) => {
  jest.useFakeTimers();
  await fc.assert(
    fc.asyncProperty(steps, (script) => play(requests, script)),
    { seed: 9, numRuns },
  );
});
