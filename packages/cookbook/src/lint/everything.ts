import { fork } from "node:child_process";
import { availableParallelism } from "node:os";
import { type Compiled, compile, recipeFiles } from "../compile/compile";
import type { Problem } from "../problems";
import { lintShared } from "./lint";
import { lintSpelling } from "./spelling";

// Each process holds its own copy of the food indexes.
const MOST_PROCESSES = 4;

const lintApart = (files: string[]): Promise<Problem[]> =>
  new Promise((resolve, reject) => {
    fork(new URL("worker.ts", import.meta.url))
      .once("message", resolve)
      .once("error", reject)
      .once("close", (code) => reject(new Error(`a lint process ended with code ${code}`)))
      .send(files);
  });

/** Lints the whole cookbook. Writing its recipes out is most of the work, so the cores share it. */
export async function lintEverything(): Promise<{ compiled: Compiled; problems: Problem[] }> {
  const files = recipeFiles();
  const count = Math.min(MOST_PROCESSES, availableParallelism());
  const shares = Promise.all(
    Array.from({ length: count }, (_, share) =>
      lintApart(files.filter((_, at) => at % count === share)),
    ),
  );
  const compiled = compile(files);
  const own = [...lintShared(compiled), ...(await lintSpelling(compiled))];
  return { compiled, problems: [...own, ...(await shares).flat()] };
}
