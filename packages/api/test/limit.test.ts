import { randomUUID } from "node:crypto";
import { afterEach, expect, test, vi } from "vitest";
import { openDatabase } from "../src/db/client";
import { limits } from "../src/db/schema";
import { newInstall, PORTS, post, serve, statusOf, tally, tempDir } from "./support/harness";
import { REQUEST } from "./support/stub";

afterEach(() => vi.useRealTimers());

test("30 calls pass for an install, in either case of its id, and others are unaffected", async () => {
  const { url } = await serve(PORTS.limit);
  const id = randomUUID();
  const call = (at: number) => statusOf(url, { "x-install-id": at % 2 ? id : id.toUpperCase() });
  expect(await tally(60, call)).toEqual({ 200: 30, 429: 30 });
  expect(await statusOf(url)).toBe(200);
});

test("a tap's retry is free, even on the day's last tap, and a third call is counted", async () => {
  const { url } = await serve(PORTS.limit);
  const install = newInstall();
  await tally(28, () => statusOf(url, install));
  for (const calls of [
    [200, 200],
    [200, 200, 429],
    [429, 429],
  ]) {
    const tap = { ...install, "x-request-id": randomUUID() };
    for (const status of calls) expect(await statusOf(url, tap)).toBe(status);
  }
});

test("a 400 is not counted", async () => {
  const { url } = await serve(PORTS.limit);
  const install = newInstall();
  await post(`${url}/generate`, { ...REQUEST, servings: 0 }, install);
  expect(await tally(30, () => statusOf(url, install))).toEqual({ 200: 30 });
});

test("the day ends at the midnight fixed by its first call", async () => {
  vi.setSystemTime("2027-03-01T20:00:00Z");
  const { url } = await serve(PORTS.limit);
  const install = newInstall();
  await tally(30, () => statusOf(url, { ...install, "x-utc-offset": "120" }));

  vi.setSystemTime("2027-03-01T21:30:00Z");
  const refusal = await post(`${url}/generate`, REQUEST, { ...install, "x-utc-offset": "180" });
  expect([refusal.status, refusal.headers.get("retry-after")]).toEqual([429, "1800"]);
  expect(await refusal.json()).toMatchObject({ error: "rate_limited" });

  vi.setSystemTime("2027-03-01T22:00:00Z");
  expect(await tally(31, () => statusOf(url, install))).toEqual({ 200: 30, 429: 1 });
});

test("expired rows are removed while the server runs", async () => {
  vi.useFakeTimers({ toFake: ["Date", "setInterval"], now: new Date("2027-03-01T20:00:00Z") });
  const DATA_DIR = tempDir();
  const { url } = await serve(PORTS.limit, { env: { DATA_DIR } });
  await statusOf(url, { "x-request-id": randomUUID() });
  const db = openDatabase(DATA_DIR);
  expect(await db.$count(limits)).toBe(2);
  vi.advanceTimersByTime(5 * 60_000);
  expect(await db.$count(limits)).toBe(1);
  vi.advanceTimersByTime(4 * 60 * 60_000);
  expect(await db.$count(limits)).toBe(0);
  db.$client.close();
});

test("a locked database gives 500, and the server recovers when it is free", async () => {
  vi.spyOn(console, "error").mockImplementation(() => undefined);
  const DATA_DIR = tempDir();
  const { url } = await serve(PORTS.limit, { env: { DATA_DIR } });
  const other = openDatabase(DATA_DIR).$client.exec("BEGIN IMMEDIATE");
  expect(await statusOf(url)).toBe(500);
  other.close();
  expect(await statusOf(url)).toBe(200);
});
