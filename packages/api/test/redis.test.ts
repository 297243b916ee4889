import type { ChildProcess } from "node:child_process";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  get,
  kill,
  launch,
  launchCli,
  newInstall,
  PORTS,
  statusOf,
  tally,
  tempDir,
} from "./support/harness";

const { store, first, second } = PORTS.redis;

const startRedis = (): Promise<ChildProcess> =>
  launch(
    ["redis-server", "--bind", "127.0.0.1", "--port", `${store}`, "--save", "", "--dir", tempDir()],
    "Ready to accept connections",
  );

async function startInstance(port: number): Promise<string> {
  const REDIS_URL = `redis://127.0.0.1:${store}`;
  await launchCli({ PORT: String(port), DATA_DIR: tempDir(), REDIS_URL });
  return `http://127.0.0.1:${port}`;
}

test("two instances share one limit, and one free retry", async () => {
  await startRedis();
  const [a, b] = await Promise.all([startInstance(first), startInstance(second)]);
  const install = newInstall();
  expect(await tally(100, (at) => statusOf(at % 2 ? a : b, install))).toEqual({ 200: 30, 429: 70 });

  const retrying = newInstall();
  const tapTwice = async (): Promise<number> => {
    const tap = { ...retrying, "x-request-id": randomUUID() };
    await statusOf(a, tap);
    return statusOf(b, tap);
  };
  expect(await tally(31, tapTwice)).toEqual({ 200: 30, 429: 1 });
});

test("an absent, frozen or killed Redis gives 500, and the server recovers by itself", async () => {
  const url = await startInstance(first);
  expect(await statusOf(url)).toBe(500);
  expect((await get(`${url}/health`)).status).toBe(200);

  const redis = await startRedis();
  await expect.poll(() => statusOf(url)).toBe(200);

  redis.kill("SIGSTOP");
  expect(await statusOf(url)).toBe(500);
  redis.kill("SIGCONT");
  await expect.poll(() => statusOf(url)).toBe(200);

  await kill(redis);
  expect(await statusOf(url)).toBe(500);
  await startRedis();
  await expect.poll(() => statusOf(url)).toBe(200);
});
