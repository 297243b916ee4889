import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { type Answer, type Recipe, recipeSchema } from "@finder/core";
import { expect, test, vi } from "vitest";
import { get, PORTS, post, serve, tempDir } from "./support/harness";
import { RECIPE, REQUEST, stubGenerator } from "./support/stub";

test("a recipe gets an id, the request's id and a date", async () => {
  const { url } = await serve(PORTS.routes);
  const requestId = randomUUID();
  const response = await post(`${url}/generate`, REQUEST, { "x-request-id": requestId });
  const { recipes, pantry } = (await response.json()) as Answer<Recipe>;
  expect(recipes.map((recipe) => recipeSchema.parse(recipe))).toMatchObject([
    { ...RECIPE, requestId },
  ]);
  expect(pantry).toEqual([{ input: "rice", food: "rice", status: "usable" }]);
});

test("an empty answer is a 200 that says why", async () => {
  const { url } = await serve(PORTS.routes);
  const response = await post(`${url}/generate`, { ...REQUEST, mode: "dish", dishName: "zzz" });
  expect(response.status).toBe(200);
  expect(await response.json()).toEqual({
    recipes: [],
    reason: "unknown_dish",
    suggestions: [RECIPE.title],
  });
});

test.each<[string, string, unknown, Record<string, string>]>([
  ["/generate", "servings", { ...REQUEST, servings: 13 }, {}],
  ["/generate", "ingredients.1", { ...REQUEST, ingredients: ["rice", " "] }, {}],
  ["/generate", "dishName", { ...REQUEST, mode: "dish", dishName: " a " }, {}],
  ["/generate", "mode", { ...REQUEST, mode: "both" }, {}],
  ["/generate", "body", "{", {}],
  ["/generate", "body", "null", {}],
  ["/generate", "X-Install-Id", REQUEST, { "x-install-id": "me" }],
  ["/generate", "X-Request-Id", REQUEST, { "x-request-id": "1" }],
  ["/generate", "X-Utc-Offset", REQUEST, { "x-utc-offset": "9000" }],
  ["/events", "name", { name: "free text" }, {}],
  ["/events", "X-Install-Id", { name: "app_opened" }, { "x-install-id": "" }],
])("%s names a bad %s in its 400", async (path, field, body, headers) => {
  const { url } = await serve(PORTS.routes);
  const response = await post(url + path, body, headers);
  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    error: "invalid_request",
    message: expect.stringMatching(`^${field}: `),
  });
});

test.each([
  { size: 16_384, chunked: false, status: 200 },
  { size: 16_384, chunked: true, status: 200 },
  { size: 16_385, chunked: false, status: 413 },
  { size: 16_385, chunked: true, status: 413 },
])("$size bytes, chunked $chunked, give $status", async ({ size, chunked, status }) => {
  const { url } = await serve(PORTS.routes);
  const body = JSON.stringify(REQUEST).padEnd(size);
  const init: RequestInit = chunked ? { body: new Blob([body]).stream(), duplex: "half" } : {};
  const response = await post(`${url}/generate`, body, {}, init);
  expect(response.status).toBe(status);
  expect(await response.json()).toHaveProperty(status === 200 ? "recipes" : "error");
});

test("a failing generator gives a 500, and the search reaches no log, file or reply", async () => {
  const log = vi.spyOn(console, "error").mockImplementation(() => undefined);
  const DATA_DIR = tempDir();
  const answer = (request: unknown): never => {
    throw new TypeError(`cannot cook\n    at ${JSON.stringify(request)}`);
  };
  const generator = { ...stubGenerator, answer };
  const { url } = await serve(PORTS.routes, { env: { DATA_DIR }, generator });
  const response = await post(`${url}/generate`, { ...REQUEST, ingredients: ["private"] });
  const reply = await response.text();
  expect([response.status, JSON.parse(reply).error]).toEqual([500, "server"]);
  expect(log).toHaveBeenCalledExactlyOnceWith(expect.stringContaining("TypeError"));
  const files = readdirSync(DATA_DIR).map((file) => readFileSync(join(DATA_DIR, file), "latin1"));
  expect([reply, log.mock.calls, files].join()).not.toMatch(/"private|127\.0\.0\.1/);
});

test("answers carry security headers and allow no other origin", async () => {
  const { url } = await serve(PORTS.routes);
  const { status, headers } = await get(`${url}/health`);
  expect(status).toBe(200);
  expect(headers.get("content-security-policy")).toContain("default-src 'self'");
  expect(headers.get("x-content-type-options")).toBe("nosniff");
  expect(headers.has("access-control-allow-origin")).toBe(false);
});
