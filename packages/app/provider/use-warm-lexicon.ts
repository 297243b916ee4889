import { languageOf } from "@finder/core";
import { lexicon, suggestDishes, suggestFoods } from "@finder/core/bundled";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { localeAtom } from "../atoms/preferences";

// After the first screen, or a sheet's slide, has finished.
const SETTLE_MS = 400;
const BETWEEN_STEPS_MS = 50;

/** Builds the food indexes a step at a time, so that neither start-up nor typing waits for them. */
export function useWarmLexicon(): void {
  const locale = useAtomValue(localeAtom);
  useEffect(() => {
    const steps = [
      () => lexicon.exact(locale),
      () => suggestFoods("aa", locale, 1),
      () => suggestDishes("aa", locale, 1),
      () => lexicon.words(languageOf(locale)),
      () => lexicon.reach(languageOf(locale)),
    ];
    const next = (): void => {
      steps.shift()?.();
      if (steps.length > 0) timer = setTimeout(next, BETWEEN_STEPS_MS);
    };
    let timer = setTimeout(next, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [locale]);
}
