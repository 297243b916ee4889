import { fold, type Language, memo } from "@finder/core";
import { distance } from "fastest-levenshtein";
import type { Formula } from "../cookbook";
import type { Kitchen } from "../kitchen";
import type { Situation } from "../planning/choose";
import { minutesOf, type Plan, planItems } from "../planning/plan";

const MOST_SUGGESTIONS = 3;

/** Finds dishes that would work: those spelt like the name, else their kin, else local classics. */
export function createSuggester({ cookbook, closeness }: Kitchen) {
  const dishes = cookbook.recipes.filter(({ kind }) => kind === "dish");
  const titles = memo((language: Language) =>
    dishes.map((formula) => ({ formula, title: fold(formula.names[language][0] ?? "") })),
  );

  return (
    situation: Situation,
    typed: string,
    language: Language,
    maxMinutes: number | null,
  ): Plan[] => {
    const name = fold(typed);
    const words = name.split(" ").filter((word) => word.length >= 4);
    const likeness = (title: string): number => {
      const longest = Math.max(name.length, title.length);
      const comparable = Math.abs(name.length - title.length) < longest / 2;
      const spelling = comparable ? 1 - distance(name, title) / longest : 0;
      return (
        (spelling > 0.55 ? spelling : 0) + (words.some((word) => title.includes(word)) ? 0.6 : 0)
      );
    };
    const scored = titles(language).map(({ formula, title }) => ({
      formula,
      like: likeness(title),
    }));
    const nearest = scored.reduce((a, b) => (b.like > a.like ? b : a));
    const worth = (formula: Formula, like: number): number =>
      3 * like +
      (nearest.like > 0 && formula.family === nearest.formula.family ? 1.5 : 0) +
      closeness(formula.home, situation.country) +
      (formula.classic ? 0.2 : 0) -
      (formula.variant ? 0.3 : 0);

    const plans: Plan[] = [];
    const ranked = scored
      .map(({ formula, like }) => ({ formula, worth: worth(formula, like) }))
      .sort((a, b) => b.worth - a.worth);
    for (const { formula } of ranked) {
      if (plans.some((plan) => plan.formula.dish === formula.dish)) continue;
      const plan = planItems(situation, formula, true);
      if (plan && minutesOf(plan) <= (maxMinutes ?? Infinity)) plans.push(plan);
      if (plans.length === MOST_SUGGESTIONS) break;
    }
    return plans;
  };
}
