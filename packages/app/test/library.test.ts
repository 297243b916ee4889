import { changePreferencesAtom, preferencesAtom } from "../atoms/preferences";
import { installIdAtom } from "../atoms/services";
import { HISTORY_LIMIT, UNDO_MS } from "../storage/library";
import format1 from "./fixtures/format-1.json";
import { launch } from "./support/launch";
import { MemoryStorage } from "./support/memory-storage";
import { seed, seedId } from "./support/seed";

const REQUEST = seedId("request", 0);
const FAVORITE = seedId("recipe", 0);

const withStored = (requests: number, favorites: number, changed = {}) =>
  launch(new MemoryStorage({ ...seed({ requests, favorites }), ...changed }));

beforeEach(() => jest.useFakeTimers({ now: new Date(2025, 5, 10, 18, 0) }));

it("opens what format 1 stored, and changes none of it", () => {
  const stored = Object.fromEntries(
    Object.entries(format1).map(([key, record]) => [key, JSON.stringify(record)]),
  );
  const { library, store, storage } = launch(new MemoryStorage(stored));
  const { requests, favorites } = library.shelf();
  expect(store.get(preferencesAtom)).toEqual(format1.preferences.data);
  expect(store.get(installIdAtom)).toBe(format1.install.data);
  expect(requests).toEqual(storage.table("request"));
  expect(favorites).toEqual(storage.table("favorite"));
  for (const recipe of storage.table<{ id: string }>("recipe")) {
    expect(library.recipe(recipe.id)).toEqual(recipe);
  }
  expect(Object.fromEntries(storage.entries)).toEqual(stored);
});

describe("history", () => {
  it("prunes the oldest request at the 201st, but not its favorite", async () => {
    const { library, storage, search } = withStored(HISTORY_LIMIT, 0);
    const oldest = library.shelf().requests[HISTORY_LIMIT - 1];
    const [kept, dropped] = oldest.resultIds;
    library.addFavorite(library.recipe(kept));
    await search();

    const restarted = launch(storage).library;
    expect(restarted.shelf().requests).toHaveLength(HISTORY_LIMIT);
    expect(restarted.shelf().requests).not.toContainEqual(oldest);
    expect(restarted.recipe(kept)?.requestId).toBeNull();
    expect(restarted.recipe(dropped)).toBeUndefined();
  });

  it("does not bring back a request that was deleted while pending", async () => {
    const { library, generator, search, storage } = launch();
    generator.behaviour = "timeout";
    library.removeRequests([(await search()).id]);
    await jest.runAllTimersAsync();
    expect(storage.table("request")).toEqual([]);
  });
});

describe("removing a favorite", () => {
  it("can be undone into its old place", () => {
    const { library } = withStored(0, 3);
    const before = library.shelf().favorites;
    const undo = library.removeFavorite(before[1].recipeId);
    expect(library.shelf().favorites).toHaveLength(2);
    undo();
    expect(library.shelf().favorites).toEqual(before);
  });

  it("can be undone after its history entry is gone", () => {
    const { library, storage } = withStored(1, 1);
    const undo = library.removeFavorite(FAVORITE);
    library.removeRequests([REQUEST]);
    undo();
    jest.runAllTimers();
    expect(launch(storage).library.recipe(FAVORITE)).toMatchObject({ requestId: null });
  });

  it("deletes the recipe only when Undo has run out", () => {
    const { library, storage } = withStored(0, 1);
    library.removeFavorite(FAVORITE);
    jest.advanceTimersByTime(UNDO_MS - 1);
    expect(storage.table("recipe")).toHaveLength(1);
    jest.advanceTimersByTime(1);
    expect(storage.table("recipe")).toHaveLength(0);
  });

  it("still lets an open recipe be saved again later", () => {
    const { library, storage } = withStored(0, 1);
    const onScreen = library.recipe(FAVORITE);
    library.removeFavorite(FAVORITE);
    jest.runAllTimers();
    library.addFavorite(onScreen);
    expect(launch(storage).library.recipe(FAVORITE)).toEqual(onScreen);
  });
});

describe.each([
  ["cut short", '{"format":1,"data":{"id'],
  ["of the wrong shape", '{"format":1,"data":{"id":7}}'],
  ["not an object", "null"],
  ["from a later format", '{"format":2,"data":{}}'],
])("a record that is %s", (_kind, text) => {
  it("costs one request, whose recipes stay", () => {
    const { library, storage } = withStored(3, 0, { [`request.${REQUEST}`]: text });
    expect(library.shelf().requests).toHaveLength(2);
    expect(storage.getString(`request.${REQUEST}`)).toBe(text);
    expect(storage.table("recipe")).toHaveLength(9);
  });

  it("costs one recipe", () => {
    const { library, storage } = withStored(1, 2, { [`recipe.${FAVORITE}`]: text });
    const titles = library.shelf().favorites.map(({ recipeId }) => library.recipe(recipeId)?.title);
    expect(titles).toEqual([undefined, "Rice with onion 2"]);
    library.removeRequests([REQUEST]);
    expect(storage.getString(`recipe.${FAVORITE}`)).toBe(text);
  });

  it("costs one favorite, whose recipe stays", () => {
    const { library } = withStored(0, 2, { [`favorite.${FAVORITE}`]: text });
    expect(library.shelf().favorites).toHaveLength(1);
    expect(library.recipe(FAVORITE)).toBeDefined();
  });

  it("costs the preferences, and is moved aside for new ones", () => {
    const { store, storage, library } = withStored(1, 1, { preferences: text });
    expect(store.get(preferencesAtom).onboarded).toBe(false);
    store.set(changePreferencesAtom, { onboarded: true });
    expect(storage.getString("damaged.preferences")).toBe(text);
    expect(library.shelf().favorites).toHaveLength(1);
  });
});

it("undoes the removal of a favorite whose recipe cannot be read", () => {
  const { library, storage } = withStored(0, 1, { [`recipe.${FAVORITE}`]: "{" });
  library.removeFavorite(FAVORITE)();
  jest.advanceTimersByTime(UNDO_MS);
  expect(library.shelf().favorites).toHaveLength(1);
  expect(storage.getString(`recipe.${FAVORITE}`)).toBe("{");
});

describe("a full store", () => {
  it("loses no old request to one that it cannot hold", () => {
    const { library, storage } = withStored(HISTORY_LIMIT, 0);
    storage.full = true;
    library.addRequest({ ...library.shelf().requests[0], id: seedId("request", 999) });
    expect(storage.table("request")).toHaveLength(HISTORY_LIMIT);
  });

  it("is reported, and no favorite is pretended", () => {
    const { library, storage, onWriteFailed } = withStored(1, 0);
    storage.full = true;
    library.addFavorite(library.recipe(FAVORITE));
    expect(onWriteFailed).toHaveBeenCalled();
    expect(library.shelf().favorites).toEqual([]);
  });

  it("still shows results, which can be saved once there is room", async () => {
    const { library, storage, search } = launch();
    storage.full = true;
    const [id] = (await search()).resultIds;
    storage.full = false;
    library.addFavorite(library.recipe(id));
    expect(launch(storage).library.recipe(id)).toMatchObject({ id, requestId: null });
  });
});
