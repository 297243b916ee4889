import { append, fold, type GenerateRequest, type Language, memo, similarity } from "@finder/core";
import type { Formula } from "../cookbook";
import type { Kitchen } from "../kitchen";
import type { Situation } from "../planning/choose";
import { type Plan, planItems } from "../planning/plan";
import { minutesOf } from "../planning/timing";

const MOST_SUGGESTIONS = 3;
const SHORTEST_WORD = 4;

/** Finds dishes that would work: those spelt like the name, else their kin, else local classics. */
export function createSuggester({ cookbook, closeness }: Kitchen) {
  const dishes = cookbook.recipes.filter(({ kind }) => kind === "dish");
  const minutesFor = memo((servings: number) =>
    memo((formula: Formula) => minutesOf({ formula, choices: [], extras: [] }, servings)),
  );
  /** Titles by the first letters of each of their words. */
  const titles = memo((language: Language) => {
    const index = new Map<string, { formula: Formula; title: string }[]>();
    for (const formula of dishes) {
      const title = fold(formula.names[language][0] ?? "");
      for (const start of new Set(title.split(" ").map((word) => word.slice(0, 2)))) {
        append(index, start, { formula, title });
      }
    }
    return index;
  });
  const localFirst = memo((country: string) => {
    const worth = ({ home, classic, variant }: Formula): number =>
      closeness(home, country) + (classic ? 0.2 : 0) - (variant ? 0.3 : 0);
    const ranked = dishes.map((formula) => ({ formula, worth: worth(formula) }));
    return ranked.sort((a, b) => b.worth - a.worth).map(({ formula }) => formula);
  });

  function speltLike(name: string, language: Language): Formula[] {
    const words = name.split(" ").filter((word) => word.length >= SHORTEST_WORD);
    const sharesWord = (title: string): boolean =>
      title
        .split(" ")
        .some((own) => words.some((word) => own[0] === word[0] && similarity(own, word) > 0.7));
    const likeness = (title: string): number =>
      similarity(name, title) + (sharesWord(title) ? 0.6 : 0);
    return words
      .flatMap((word) => titles(language).get(word.slice(0, 2)) ?? [])
      .map(({ formula, title }) => ({ formula, like: likeness(title) }))
      .filter(({ like }) => like > 0.6)
      .sort((a, b) => b.like - a.like)
      .map(({ formula }) => formula);
  }

  function* ideas(name: string, language: Language, country: string): Generator<Formula> {
    const alike = speltLike(name, language);
    yield* alike;
    if (alike[0]) yield* localFirst(country).filter(({ family }) => family === alike[0]?.family);
    yield* localFirst(country);
  }

  return (
    situation: Situation,
    name: string,
    { language, maxMinutes, servings }: GenerateRequest,
  ): Plan[] => {
    const plans: Plan[] = [];
    for (const formula of ideas(name, language, situation.country)) {
      if (maxMinutes !== null && minutesFor(servings)(formula) > maxMinutes) continue;
      if (plans.some((plan) => plan.formula.dish === formula.dish)) continue;
      const plan = planItems(situation, formula, true);
      if (plan && plans.push(plan) === MOST_SUGGESTIONS) break;
    }
    return plans;
  };
}
