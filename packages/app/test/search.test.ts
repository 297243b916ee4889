import { DAILY_LIMIT, MAX_EXCLUDED, NO_DIET } from "@finder/core";
import { deleteAllDataAtom } from "../atoms/delete-all-data";
import { changePreferencesAtom, preferencesAtom } from "../atoms/preferences";
import { queryForMore, startSearchAtom } from "../atoms/search";
import { fixedRecipes } from "./support/fixed-recipes";
import { launch, RICE } from "./support/launch";
import { MemoryStorage } from "./support/memory-storage";
import { seed } from "./support/seed";

const ENGLISH = fixedRecipes({ language: "en", country: "GB" });
const VEGAN = { ...NO_DIET, vegan: true };

beforeEach(() => jest.useFakeTimers({ now: new Date(2025, 5, 10, 18, 0) }));

describe("a search", () => {
  it("stores its recipes, tied to the request", async () => {
    const { search, storage, generator } = launch();
    const request = await search();
    expect(request).toMatchObject({ status: "done", errorCode: null });
    expect(storage.table("request")).toEqual([request]);
    expect(storage.table("recipe")).toEqual(
      request.resultIds.map((id) => expect.objectContaining({ id, requestId: request.id })),
    );
    expect(generator.calls).toHaveLength(1);
  });

  it("tells the generator that vegan is vegetarian too", async () => {
    const { search, generator } = launch();
    await search({ diet: VEGAN });
    expect(generator.calls[0].body.diet).toEqual({ ...VEGAN, vegetarian: true });
  });

  it("drops a recipe over the time limit and keeps one of unknown time", async () => {
    const { search, library } = launch();
    const { resultIds } = await search({ maxMinutes: 30 });
    expect(resultIds.map((id) => library.recipe(id)?.totalMinutes)).toEqual([25, null]);
  });

  it("retries once under the same id, and then succeeds", async () => {
    const { search, generator } = launch();
    generator.answerWith(null);
    const { id, status } = await search();
    expect(status).toBe("done");
    expect(generator.calls.map(({ requestId }) => requestId)).toEqual([id, id]);
  });

  it("fails after two malformed answers", async () => {
    const { search, generator } = launch();
    generator.answerMalformedTwice();
    expect(await search()).toMatchObject({ status: "failed", errorCode: "invalid_output" });
    expect(generator.calls).toHaveLength(2);
  });

  it("fails when an Italian request is twice answered in English", async () => {
    const { search, generator } = launch(
      new MemoryStorage(seed({ language: "it", country: "IT" })),
    );
    generator.answerWith({ recipes: ENGLISH }, { recipes: ENGLISH });
    expect((await search()).errorCode).toBe("invalid_output");
  });

  it.each(["honey", "dashi", "lard"])("discards a 'vegan' recipe that lists %s", async (name) => {
    const { search, generator, library } = launch();
    const [honest, other] = ENGLISH;
    const ingredients = [...other.ingredients, { ...other.ingredients[0], name }];
    generator.answerWith({ recipes: [{ ...other, ingredients }, honest] });
    const { resultIds } = await search({ diet: VEGAN });
    expect(resultIds.map((id) => library.recipe(id)?.title)).toEqual([honest.title]);
  });

  it("keeps the reason and suggestions of an empty answer", async () => {
    const { search, generator } = launch();
    const empty = { recipes: [], reason: "unknown_dish", suggestions: ["Paella"] };
    generator.answerWith(empty, empty);
    expect(await search({ mode: "dish", dishName: "paela", ingredients: [] })).toMatchObject({
      errorCode: "invalid_output",
      reason: "unknown_dish",
      suggestions: ["Paella"],
    });
  });

  it("keeps its language while it is in flight", async () => {
    const { store, latest, library } = launch();
    await store.set(startSearchAtom, RICE);
    expect(latest().status).toBe("pending");
    store.set(changePreferencesAtom, { language: "de", country: "AT" });
    await jest.advanceTimersByTimeAsync(1);
    expect(library.recipe(latest().resultIds[0])).toMatchObject({ language: "en", country: "GB" });
  });
});

describe("without a connection", () => {
  it("makes no request and spends nothing", async () => {
    const { store, generator, storage } = launch();
    generator.behaviour = "offline";
    expect(await store.set(startSearchAtom, RICE)).toBeUndefined();
    expect(storage.getAllKeys()).toEqual(["preferences"]);
  });

  it("fails as offline if it is lost before the retry", async () => {
    const { search, generator } = launch();
    generator.answerWith(null);
    jest.spyOn(generator, "isOnline").mockResolvedValueOnce(true).mockResolvedValue(false);
    expect((await search()).errorCode).toBe("offline");
    expect(generator.calls).toHaveLength(1);
  });
});

describe("the 30 s limit", () => {
  const after = (ms: number, answer: unknown) =>
    new Promise((resolve) => setTimeout(resolve, ms, answer));

  it("ends a request that gets no answer", async () => {
    const { search, generator, latest } = launch();
    generator.behaviour = "timeout";
    await search();
    await jest.advanceTimersByTimeAsync(29_990);
    expect(latest().status).toBe("pending");
    await jest.advanceTimersByTimeAsync(10);
    expect(latest()).toMatchObject({ status: "failed", errorCode: "timeout" });
    expect(generator.calls[0].signal.aborted).toBe(true);
  });

  it("covers both attempts, and ignores the late reply", async () => {
    const { search, generator, latest, storage } = launch();
    generator.answerWith(after(20_000, null), after(40_000, { recipes: ENGLISH }));
    await search();
    await jest.advanceTimersByTimeAsync(45_000);
    expect(generator.calls).toHaveLength(2);
    expect(latest().errorCode).toBe("timeout");
    expect(storage.table("recipe")).toEqual([]);
  });

  it("applies to a request that the app was killed on, which is not sent again", async () => {
    const first = launch();
    first.generator.behaviour = "timeout";
    await first.search();
    const { latest, generator, storage } = launch(first.storage);
    expect(latest()).toMatchObject({ status: "failed", errorCode: "timeout" });
    expect(storage.table("request")).toEqual([latest()]);
    expect(generator.calls).toEqual([]);
  });
});

describe("the daily limit", () => {
  async function useUpTheDay() {
    const app = launch();
    app.generator.answerWith(null);
    for (let count = 0; count < DAILY_LIMIT; count++) await app.search();
    return app;
  }

  it("refuses the 31st without a call, until the cook's midnight", async () => {
    const today = await useUpTheDay();
    expect(today.latest().status).toBe("done");
    const { search, generator } = launch(today.storage);
    jest.setSystemTime(new Date(2025, 5, 10, 23, 59));
    expect(await search()).toMatchObject({ status: "failed", errorCode: "rate_limited" });
    expect(generator.calls).toEqual([]);
    jest.setSystemTime(new Date(2025, 5, 11, 0, 0));
    expect((await search()).status).toBe("done");
  });

  it("survives Delete all data", async () => {
    const { store, search } = await useUpTheDay();
    store.set(deleteAllDataAtom);
    expect((await search()).errorCode).toBe("rate_limited");
  });

  it("takes the server's word, without a retry", async () => {
    const { search, generator } = launch();
    generator.behaviour = "rate-limited";
    expect((await search()).errorCode).toBe("rate_limited");
    expect(generator.calls).toHaveLength(1);
  });
});

it("Delete all data cancels a request and keeps only the install id and count", async () => {
  const { store, search, generator, storage, library } = launch(
    new MemoryStorage({ ...seed({ requests: 2, favorites: 3 }), "recipe.broken": "{" }),
  );
  generator.behaviour = "timeout";
  await search();
  store.set(deleteAllDataAtom);
  await jest.advanceTimersByTimeAsync(1);
  expect(generator.calls[0].signal.aborted).toBe(true);
  expect(storage.getAllKeys().sort()).toEqual(["install", "usage"]);
  expect(library.shelf()).toEqual({ requests: [], favorites: [] });
  expect(store.get(preferencesAtom).onboarded).toBe(false);
});

it("sends events only while analytics is on", async () => {
  const { store, search, sendEvent, generator } = launch();
  await search();
  expect(sendEvent).not.toHaveBeenCalled();
  store.set(changePreferencesAtom, { analyticsEnabled: true });
  await search();
  expect(sendEvent.mock.calls).toEqual([["search_done", generator.calls[0].installId]]);
});

describe("Try again", () => {
  const excludeAfter = (exclude: string[], shown: (string | null)[]) =>
    queryForMore(
      { ...RICE, exclude },
      shown.map((sourceRef) => ({ sourceRef })),
    ).exclude;

  it("adds what is shown to what was shown", () => {
    expect(excludeAfter(["a", "b"], ["b", "c", null])).toEqual(["a", "b", "c"]);
  });

  it("starts over once the generator has", () => {
    expect(excludeAfter(["a", "b", "c"], ["a"])).toEqual(["a"]);
  });

  it("forgets the oldest rather than pass the server's limit", () => {
    const full = Array.from({ length: MAX_EXCLUDED }, (_, index) => String(index));
    expect(excludeAfter(full, ["new"])).toEqual([...full.slice(1), "new"]);
  });
});
