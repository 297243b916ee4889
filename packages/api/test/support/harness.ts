import { type ChildProcess, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import type { Generator } from "../../src/generator";
import { type RunningServer, startServer } from "../../src/server";
import { readSettings } from "../../src/settings";
import { REQUEST, stubGenerator } from "./stub";

type Fields = Record<string, string>;

/** Test files run side by side, so each has ports of its own. */
export const PORTS = {
  routes: 8820,
  limit: 8821,
  cli: 8822,
  web: 8823,
  redis: { store: 8824, first: 8825, second: 8826 },
  model: { mock: 8827, api: 8828 },
  fuzz: 8829,
};

export function tempDir(): string {
  const dir = mkdtempSync(join(tmpdir(), "finder-"));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** A real server in this process, closed with the test. */
export async function serve(
  port: number,
  options: { env?: Fields; generator?: Generator; webRoot?: string } = {},
): Promise<RunningServer> {
  const settings = readSettings({ PORT: String(port), DATA_DIR: tempDir(), ...options.env });
  const server = await startServer(settings, options.generator ?? stubGenerator, options.webRoot);
  onTestFinished(server.close);
  return server;
}

export async function kill(child: ChildProcess): Promise<void> {
  if (child.kill("SIGKILL")) await once(child, "exit");
}

/** A program that has printed `ready`, killed with the test. */
export function launch(command: string[], ready: string, env: Fields = {}): Promise<ChildProcess> {
  const [program = "", ...args] = command;
  const child = spawn(program, args, { env: { PATH: process.env.PATH, ...env } });
  onTestFinished(() => kill(child));
  let output = "";
  return new Promise((resolve, reject) => {
    const read = (chunk: Buffer): void => {
      output += chunk;
      if (output.includes(ready)) resolve(child);
    };
    child.stdout.on("data", read);
    child.stderr.on("data", read);
    child.on("error", reject).on("close", () => reject(new Error(`${program} ended: ${output}`)));
  });
}

export const STUB_CLI = ["--import", "tsx", join(import.meta.dirname, "stub-cli.ts")];

export const launchCli = (env: Fields): Promise<ChildProcess> =>
  launch([process.execPath, ...STUB_CLI], " is at ", env);

// Tests reuse a port, so a kept connection would lead to the previous test's server.
export const get = (url: string, headers: Fields = {}): Promise<Response> =>
  fetch(url, { headers: { connection: "close", ...headers } });

export const post = (
  url: string,
  body: unknown = REQUEST,
  headers: Fields = {},
  init: RequestInit = {},
): Promise<Response> =>
  fetch(url, {
    method: "POST",
    headers: { connection: "close", "x-install-id": randomUUID(), ...headers },
    body: typeof body === "string" ? body : JSON.stringify(body),
    ...init,
  });

export async function statusOf(url: string, headers: Fields = {}): Promise<number> {
  const response = await post(`${url}/generate`, REQUEST, headers);
  await response.arrayBuffer();
  return response.status;
}

/** Makes the calls at once, and counts the answers by status. */
export async function tally(
  count: number,
  call: (index: number) => Promise<number>,
): Promise<Record<number, number>> {
  const counts: Record<number, number> = {};
  for (const status of await Promise.all(Array.from({ length: count }, (_, at) => call(at)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

export const newInstall = (): Fields => ({ "x-install-id": randomUUID() });
