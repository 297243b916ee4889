import { type SpawnSyncReturns, spawnSync } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { expect, test } from "vitest";
import { readSettings } from "../src/settings";
import {
  get,
  kill,
  launchCli,
  newInstall,
  PORTS,
  post,
  STUB_CLI,
  serve,
  statusOf,
  tally,
  tempDir,
} from "./support/harness";
import { REQUEST } from "./support/stub";

const PORT = String(PORTS.cli);
const url = `http://127.0.0.1:${PORT}`;

const runToEnd = (args: string[], env: NodeJS.ProcessEnv): SpawnSyncReturns<string> =>
  spawnSync(process.execPath, [...STUB_CLI, ...args], { env, encoding: "utf8", timeout: 30_000 });

test("counts survive kill -9", async () => {
  const env = { PORT, DATA_DIR: tempDir() };
  const install = newInstall();
  const server = await launchCli(env);
  expect(await tally(20, () => statusOf(url, install))).toEqual({ 200: 20 });
  await kill(server);
  await launchCli(env);
  expect(await tally(20, () => statusOf(url, install))).toEqual({ 200: 10, 429: 10 });
});

test("SIGTERM lets a request in flight finish, then exits with 0", async () => {
  const server = await launchCli({ PORT, DATA_DIR: tempDir() });
  const exit = once(server, "exit");
  const headers = { ...newInstall(), expect: "100-continue" };
  const call = request(`${url}/generate`, { method: "POST", headers });
  await once(call, "continue");
  server.kill("SIGTERM");
  await expect.poll(() => get(`${url}/health`).catch(() => "closed")).toBe("closed");
  const [response] = await once(call.end(JSON.stringify(REQUEST)), "response");
  expect(response.resume().statusCode).toBe(200);
  expect(await exit).toEqual([0, null]);
});

test("`events` prints the daily counts of a running server", async () => {
  const env = { DATA_DIR: tempDir() };
  await serve(PORTS.cli, { env });
  for (const name of ["app_opened", "recipe_shared", "app_opened"]) {
    expect((await post(`${url}/events`, { name })).status).toBe(204);
  }
  expect(runToEnd(["events"], env).stdout).toMatch(
    /^[\d-]{10}\tapp_opened\t2\n[\d-]{10}\trecipe_shared\t1\n$/,
  );
});

test("--help lists the settings, and an unknown argument fails", () => {
  expect(runToEnd(["--help"], {})).toMatchObject({
    status: 0,
    stdout: expect.stringContaining("MODEL_API_KEY"),
  });
  expect(runToEnd(["--port"], {})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("Unknown argument: --port"),
  });
});

test("a taken port or an unusable folder stops the start, by name", async () => {
  await serve(PORTS.cli);
  expect(runToEnd([], { PORT, DATA_DIR: tempDir() })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/PORT: .*EADDRINUSE/),
  });
  expect(runToEnd([], { PORT, DATA_DIR: import.meta.filename })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^DATA_DIR: /),
  });
});

test("the defaults are loopback, no Redis and no model", () => {
  expect(readSettings({ MODEL_URL: "" })).toEqual({
    PORT: 8787,
    HOST: "127.0.0.1",
    DATA_DIR: ".data",
  });
});

test.each([
  ["PORT", { PORT: "70000" }],
  ["PORT", { PORT: "eighty" }],
  ["HOST", { HOST: "http://localhost" }],
  ["REDIS_URL", { REDIS_URL: "localhost:6379" }],
  ["MODEL_URL", { MODEL_URL: "localhost:8080", MODEL_NAME: "small" }],
  ["MODEL_URL", { MODEL_NAME: "small" }],
  ["MODEL_NAME", { MODEL_URL: "http://127.0.0.1:8080/v1" }],
  ["MODEL_API_KEY", { MODEL_API_KEY: "two\nlines" }],
])("a bad %s is named: %o", (name, env) => {
  expect(() => readSettings(env)).toThrow(new RegExp(`^${name}: `));
});
