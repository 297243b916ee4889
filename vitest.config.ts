import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/{core,engine,cookbook,api}/test/**/*.test.ts"],
    // These only end a hung test. No test asserts how long something takes.
    testTimeout: 300_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
  },
});
