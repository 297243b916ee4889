import type { Language } from "../locale";

const ENDINGS: Record<Language, [RegExp, string][]> = {
  en: [
    [/(?:ies|ie|y)$/, "i"],
    [/ves$/, "f"],
    [/(?<!s)s$/, ""],
    [/e$/, ""],
  ],
  es: [
    [/ces$/, "z"],
    [/e?s$|e$/, ""],
  ],
  pt: [
    [/[oa]es$/, "ao"],
    [/([aeou])is$/, "$1l"],
    [/ns$/, "m"],
    [/e?s$|e$/, ""],
  ],
  fr: [[/[sx]$/, ""]],
  de: [
    [/([aou])e/g, "$1"],
    [/(?<=..)(?:ern|e[nrsm]?|n|(?<=...)s)$/, ""],
  ],
  it: [[/(?<=..)h?i?[aeio]$/, ""]],
};

/** A folded word without the ending that marks its number. Singular and plural give the same. */
export const stem = (word: string, language: Language): string =>
  ENDINGS[language].reduce((rest, [ending, swap]) => rest.replace(ending, swap), word);

const LINKS = new Set(
  "of the de del d du des do da dos das di della delle dei degli la le les l el al au aux a en in em".split(
    " ",
  ),
);

export const isLink = (word: string): boolean => LINKS.has(word);

/** One key for the ways to write a phrase: "bread crumbs" and "breadcrumb", with or without "de". */
export const looseKey = (words: readonly string[], language: Language): string =>
  words.map((word) => (isLink(word) ? "" : stem(word, language))).join("");
