import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { get, PORTS, serve, tempDir } from "./support/harness";

const PAGE = "<!doctype html><title>Finder</title>";
const SCRIPT = "console.log(1);".repeat(500);

async function serveBuild(): Promise<string> {
  const dir = tempDir();
  const webRoot = join(dir, "web");
  mkdirSync(join(webRoot, "_expo/static"), { recursive: true });
  writeFileSync(join(webRoot, "index.html"), PAGE);
  writeFileSync(join(webRoot, "_expo/static/entry-1a2b.js"), SCRIPT);
  writeFileSync(join(dir, "outside.txt"), "private");
  return (await serve(PORTS.web, { webRoot })).url;
}

test.each(["/", "/favorites", "/recipe/42?from=history"])(
  "%s is the app's page, checked on every load",
  async (path) => {
    const url = (await serveBuild()) + path;
    const response = await get(url);
    expect(await response.text()).toBe(PAGE);
    expect(response.headers.get("cache-control")).toBe("no-cache");
    const again = await get(url, { "if-none-match": response.headers.get("etag") ?? "" });
    expect(again.status).toBe(304);
  },
);

test("a hashed file is compressed and kept for good", async () => {
  const response = await get(`${await serveBuild()}/_expo/static/entry-1a2b.js`);
  expect(await response.text()).toBe(SCRIPT);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "content-encoding": "gzip",
    vary: "Accept-Encoding",
    "cache-control": expect.stringContaining("immutable"),
  });
});

test.each(["/_expo/static/gone.js", "/favicon.ico", "/..%2foutside.txt"])(
  "%s is a 404 that is not kept",
  async (path) => {
    const response = await get((await serveBuild()) + path);
    expect([response.status, response.headers.get("cache-control")]).toEqual([404, null]);
  },
);
