import { type Answer, type ErrorCode, validateAnswer } from "@finder/core";
import { lexicon } from "@finder/core/bundled";
import {
  type GeneratorCall,
  GeneratorError,
  type RecipeGenerator,
  TIMEOUT_MS,
} from "./recipe-generator";

/** An answer with recipes has no error code, and one without always has. */
export type Outcome = Answer & { errorCode: ErrorCode | null };

export const failure = (errorCode: ErrorCode): Outcome => ({ recipes: [], errorCode });

async function askTwice(generator: RecipeGenerator, call: GeneratorCall): Promise<Outcome> {
  const attempt = async (): Promise<Answer> =>
    validateAnswer(lexicon, await generator.generate(call), call.body);

  let answer = await attempt();
  if (answer.recipes.length === 0 && !call.signal.aborted) {
    if (!(await generator.isOnline())) return failure("offline");
    answer = await attempt();
  }
  return { ...answer, errorCode: answer.recipes.length > 0 ? null : "invalid_output" };
}

/** Asks for recipes, and once more if none is valid. It ends at the deadline or on `abort`. */
export async function ask(
  generator: RecipeGenerator,
  call: Omit<GeneratorCall, "signal">,
  controller: AbortController,
): Promise<Outcome> {
  const { signal } = controller;
  const deadline = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const aborted = new Promise<Outcome>((resolve) =>
    signal.addEventListener("abort", () => resolve(failure("timeout"))),
  );
  try {
    return await Promise.race([aborted, askTwice(generator, { ...call, signal })]);
  } catch (error) {
    return failure(error instanceof GeneratorError ? error.code : "server");
  } finally {
    clearTimeout(deadline);
  }
}
