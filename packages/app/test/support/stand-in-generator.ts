import {
  type GeneratorCall,
  GeneratorError,
  type RecipeGenerator,
} from "../../generator/recipe-generator";
import { fixedRecipes } from "./fixed-recipes";

type Behaviour = "recipes" | "offline" | "timeout" | "rate-limited";

/** The generator for tests. No file that the app bundles imports it. */
export class StandInGenerator implements RecipeGenerator {
  behaviour: Behaviour = "recipes";
  readonly calls: GeneratorCall[] = [];
  private readonly scripted: unknown[] = [];

  /** Gives these answers, one to a call, before it goes back to its fixed recipes. */
  answerWith(...answers: unknown[]): void {
    this.scripted.push(...answers);
  }

  answerMalformedTwice(): void {
    this.answerWith("<html>Bad gateway</html>", { recipes: [{ title: 7, steps: "stir" }] });
  }

  async isOnline(): Promise<boolean> {
    return this.behaviour !== "offline";
  }

  async generate(call: GeneratorCall): Promise<unknown> {
    this.calls.push(call);
    if (this.behaviour === "timeout") return new Promise(() => {});
    if (this.behaviour === "rate-limited") throw new GeneratorError("rate_limited");
    return this.scripted.length > 0 ? this.scripted.shift() : { recipes: fixedRecipes(call.body) };
  }
}
