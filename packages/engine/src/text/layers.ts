import { type Locale, localeChain, memo } from "@finder/core";
import type { Formula, Text } from "../cookbook";

const textsOf = memo((formula: Formula) =>
  memo((locale: Locale): Text => {
    const layers = localeChain(locale)
      .reverse()
      .flatMap((key) => formula.text[key] ?? []);
    const steps =
      layers.length > 1 ? Object.assign({}, ...layers.map((it) => it.steps)) : layers[0]?.steps;
    return Object.assign({ tips: [], serve: [] }, ...layers, { steps });
  }),
);

/** A formula's sentences, with a region's own in place of the language's. */
export const textOf = (formula: Formula, locale: Locale): Text => textsOf(formula)(locale);
