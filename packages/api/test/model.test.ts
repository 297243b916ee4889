import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import { type Answer, NO_DIET, type Recipe } from "@finder/core";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { MAX_MODEL_CALLS, MODEL_DEADLINE_MS } from "../src/model/client";
import { newInstall, PORTS, post, serve } from "./support/harness";
import { RECIPE, REQUEST } from "./support/stub";

type Reply = (response: ServerResponse) => void;
type Seen = { path?: string; headers: IncomingHttpHeaders; body: string; response: ServerResponse };

const JSON_TYPE = { "content-type": "application/json", connection: "close" };
const GENERATE = `http://127.0.0.1:${PORTS.model.api}/generate`;
const DISH = { ...REQUEST, mode: "dish", dishName: "Okra pilau" };
const VEGAN = { ...NO_DIET, vegan: true };
const GLUTEN_FREE = { ...NO_DIET, glutenFree: true };
const EMPTY = { recipes: [], reason: "unknown_dish", suggestions: [RECIPE.title] };

const says =
  (content: string | null, finish_reason = "stop"): Reply =>
  (response) => {
    const choice = { index: 0, finish_reason, message: { role: "assistant", content } };
    response.writeHead(200, JSON_TYPE).end(JSON.stringify({ choices: [choice] }));
  };
const fails =
  (status: number, headers = {}): Reply =>
  (response) => {
    const error = { code: status, type: "server_error", message: "Okra pilau" };
    response.writeHead(status, { ...JSON_TYPE, ...headers }).end(JSON.stringify({ error }));
  };
const staysSilent: Reply = () => undefined;
const stalls: Reply = (response) => response.writeHead(200, JSON_TYPE).write('{"choices":');

const recipeJson = (change: object = {}): string =>
  JSON.stringify({ recipe: { ...RECIPE, title: "Okra pilau", ...change } });
const listing = (name: string, note: string | null = null): string =>
  recipeJson({ ingredients: [{ name, note }] });

/** Starts a mock model and a backend that uses it, and returns the calls that the mock gets. */
async function withMock(reply: Reply, env: Record<string, string> = {}): Promise<Seen[]> {
  const seen: Seen[] = [];
  const mock = createServer(async (request, response) => {
    seen.push({ path: request.url, headers: request.headers, body: await text(request), response });
    reply(response);
  }).listen(PORTS.model.mock, "127.0.0.1");
  await once(mock, "listening");
  const MODEL_URL = `http://127.0.0.1:${PORTS.model.mock}/v1`;
  await serve(PORTS.model.api, { env: { MODEL_URL, MODEL_NAME: "small", ...env } });
  onTestFinished(() => mock.close().closeAllConnections());
  return seen;
}

const ask = async (body: object, headers = {}, init: RequestInit = {}): Promise<Answer<Recipe>> =>
  (await post(GENERATE, body, headers, init)).json() as Promise<Answer<Recipe>>;

const log = vi.spyOn(console, "error").mockImplementation(() => undefined);
beforeEach(() => void log.mockClear());
afterEach(() => vi.useRealTimers().unstubAllEnvs());

test("an unknown dish goes to the model with every wish, and comes back marked", async () => {
  const seen = await withMock(says(recipeJson()), { MODEL_API_KEY: "secret" });
  const install = newInstall();
  const wishes = {
    servings: 5,
    diet: { ...VEGAN, glutenFree: true },
    maxMinutes: 30,
    country: "US",
  };
  const answer = await ask({ ...DISH, ...wishes, exclude: ["paella", "model:old"] }, install);
  expect(answer).toEqual({
    recipes: [expect.objectContaining({ sourceRef: "model:okra-pilau", baseServings: 5 })],
  });

  const [{ path, headers, body }] = seen as [Seen];
  expect([path, headers.authorization]).toEqual(["/v1/chat/completions", "Bearer secret"]);
  expect(JSON.stringify([headers, body])).not.toContain(install["x-install-id"]);
  const { model, messages, response_format } = JSON.parse(body);
  expect(model).toBe("small");
  for (const wish of [
    "English",
    "United States",
    "°F",
    "5 servings",
    "30 minutes",
    "vegan:",
    "vegetarian:",
    "gluten-free:",
  ]) {
    expect(messages[0].content).toContain(wish);
  }
  expect(messages[0].content).not.toContain("pilau");
  expect(JSON.parse(messages[1].content)).toEqual({ dish: "Okra pilau", alreadyShown: ["old"] });
  expect(response_format.json_schema.schema.required).toEqual(["recipe"]);
  expect(JSON.stringify(response_format)).toMatch(/"cup"/);
  expect(JSON.stringify(response_format)).not.toMatch(/"ml"/);
});

test("the model hears only usable entries, and cannot claim that a food is at home", async () => {
  const ingredients = ["okra", "rice"].map((name) => ({ name, fromPantry: name === "rice" }));
  const seen = await withMock(says(recipeJson({ ingredients })));
  const { recipes, pantry } = await ask({ ...REQUEST, ingredients: ["okra", "detergent"] });
  expect(seen[0]?.body).not.toContain("detergent");
  expect(recipes[0]?.ingredients.map(({ fromPantry }) => fromPantry)).toEqual([true, false]);
  expect(pantry?.map(({ status }) => status)).toEqual(["usable", "unknown"]);
});

test("a key meant for another service is not sent", async () => {
  vi.stubEnv("OPENAI_API_KEY", "other");
  const seen = await withMock(says(recipeJson()));
  expect((await ask(DISH)).recipes).toHaveLength(1);
  expect(seen[0]?.headers).not.toHaveProperty("authorization");
});

test.each([
  ["the cookbook has a recipe", REQUEST],
  ["a known dish breaks a filter", { ...DISH, dishName: "cassoulet" }],
  ["no entry is a known food", { ...REQUEST, ingredients: ["detergent"] }],
])("the model is not asked when %s", async (_, request) => {
  const seen = await withMock(says(recipeJson()));
  expect(await ask(request)).toHaveProperty("recipes");
  expect(seen).toEqual([]);
});

test.each<[string, Reply, object?]>([
  ["out of tokens", says(recipeJson(), "length")],
  [
    "cut off",
    (response) => response.writeHead(200, JSON_TYPE).write("{", () => response.destroy()),
  ],
  ["no JSON", says("Okra pilau is lovely")],
  ["no content", says(null)],
  ["no completion", (response) => response.writeHead(200, JSON_TYPE).end("{}")],
  ["no recipe", says('{"recipe":null}')],
  ["no steps", says(recipeJson({ steps: [] }))],
  ["429", fails(429, { "retry-after": "0" })],
  ["500", fails(500)],
  ["a redirect", fails(307, { location: "/elsewhere" })],
  ["in the wrong language", says(recipeJson()), { language: "it" }],
  ["over the time limit", says(recipeJson()), { maxMinutes: 15 }],
  ["a diet breach", says(listing("honey")), { diet: VEGAN }],
  ["an unknown food under a diet", says(listing("shiokara")), { diet: VEGAN }],
  ["silent on a brand that matters", says(listing("stock")), { diet: GLUTEN_FREE }],
])("a reply that is %s gives the cookbook's answer, after one call", async (_, reply, wishes) => {
  const seen = await withMock(reply);
  expect(await ask({ ...DISH, ...wishes })).toEqual(EMPTY);
  expect(seen).toHaveLength(1);
  expect(log.mock.calls.join()).not.toMatch(/pilau|127\.0\.0\.1/);
});

test.each([
  ["an unknown food without a diet", listing("shiokara"), NO_DIET],
  ["a note that names the kind to buy", listing("stock", "gluten-free"), GLUTEN_FREE],
])("%s is accepted", async (_, content, diet) => {
  await withMock(says(content));
  expect((await ask({ ...DISH, diet })).recipes).toHaveLength(1);
});

test.each([
  ["never answers", staysSilent],
  ["stalls in its reply", stalls],
])("a model that %s is dropped at a deadline that the retry shares", async (_, reply) => {
  const seen = await withMock(reply);
  vi.useFakeTimers({ toFake: ["Date", "setTimeout", "clearTimeout"] });
  const tap = { ...newInstall(), "x-request-id": randomUUID() };
  const answer = ask(DISH, tap);
  await expect.poll(() => seen).toHaveLength(1);
  vi.advanceTimersByTime(MODEL_DEADLINE_MS);
  expect(await answer).toEqual(EMPTY);
  expect(await ask(DISH, tap)).toEqual(EMPTY);
  expect(seen).toHaveLength(1);
});

test("calls are capped, and a caller who leaves frees theirs", async () => {
  const seen = await withMock(staysSilent);
  const leave = new AbortController();
  const waiting = Promise.allSettled(
    Array.from({ length: MAX_MODEL_CALLS }, () => ask(DISH, {}, { signal: leave.signal })),
  );
  await expect.poll(() => seen).toHaveLength(MAX_MODEL_CALLS);
  expect(await ask(DISH)).toEqual(EMPTY);
  expect(seen).toHaveLength(MAX_MODEL_CALLS);

  leave.abort();
  await waiting;
  await expect.poll(() => seen.every(({ response }) => response.destroyed)).toBe(true);
  const next = ask(DISH);
  await expect.poll(() => seen).toHaveLength(MAX_MODEL_CALLS + 1);
  says(recipeJson())((seen.at(-1) as Seen).response);
  expect((await next).recipes).toHaveLength(1);
});
