import { relative } from "node:path";
import * as z from "zod";

export type Problem = { file: string; field: string; cause: string };

/** Records a problem in one file. */
export type Report = (field: string, cause: string) => void;

export const reporter =
  (problems: Problem[], file: string): Report =>
  (field, cause) => {
    problems.push({ file, field, cause });
  };

/** Runs a piece of work, and reports what it throws instead. */
export function attempt<T>(report: Report, field: string, work: () => T): T | undefined {
  try {
    return work();
  } catch (error) {
    if (error instanceof z.ZodError) {
      for (const { path, message } of error.issues) {
        report([field, ...path].filter((part) => part !== "").join("."), message);
      }
    } else report(field, (error as Error).message.split("\n")[0] as string);
    return undefined;
  }
}

/** One line for each problem. A cause that recurs in a file is given once. */
export function describe(problems: Problem[]): string[] {
  const lines = new Map<string, string>();
  for (const { file, field, cause } of problems) {
    const key = `${file} ${field.split(/[/:]/)[0]} ${cause}`;
    if (!lines.has(key)) lines.set(key, `${relative(process.cwd(), file)}: ${field}: ${cause}`);
  }
  return [...lines.values()];
}
