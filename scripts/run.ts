import { spawnSync } from "node:child_process";

/** Runs a command line, and ends this process if it fails. */
export function run(command: string): void {
  console.error(`\n$ ${command}`);
  const { status } = spawnSync(command, {
    shell: true,
    // Standard output is left to `npm pack`, whose callers read the tarball's name from it.
    stdio: ["inherit", process.stderr, process.stderr],
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
  });
  if (status === 0) return;
  console.error(`\nFailed: ${command}`);
  process.exit(status ?? 1);
}
