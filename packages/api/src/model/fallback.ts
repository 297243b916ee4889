import type { Generate, Generator } from "../generator";
import { acceptReply } from "./accept";
import type { AskModel } from "./client";
import { createPrompt } from "./prompt";

/** The cookbook first; the model only for an unknown dish, or known foods that gave no recipe. */
export const withModel =
  (generator: Generator, askModel: AskModel): Generate =>
  async (request, caller) => {
    const answer = generator.answer(request);
    // An unknown entry may be inedible, so the model never hears of it.
    const usable = answer.pantry?.filter(({ status }) => status === "usable") ?? [];
    const canHelp = request.mode === "dish" ? answer.reason === "unknown_dish" : usable.length > 0;
    if (answer.recipes.length > 0 || !canHelp) return answer;

    const reply = await askModel(createPrompt(request, usable), caller);
    const recipe = acceptReply(generator.lexicon, reply, request, usable);
    return recipe ? { recipes: [recipe], pantry: answer.pantry } : answer;
  };
