import { elidesInFrench, fold, type Language, memo } from "@finder/core";
import { type Case, decline, germanIndex } from "./german";
import { formIndex, type Term } from "./term";

// Authors write the masculine singular. Each row gives its other forms; "_" stands for a space.
const table = (rows: string[]): Map<string, string[]> =>
  new Map(
    rows
      .map((row) => row.split(" ").map((form) => form.replace("_", " ")))
      .map((forms) => [forms[0] as string, forms]),
  );

const ARTICLES: Record<Language, Map<string, string[]>> = {
  en: table(["the the the the"]),
  // m, f, m plural, f plural
  es: table(["el la los las", "del de_la de_los de_las", "al a_la a_los a_las"]),
  pt: table([
    "o a os as",
    "do da dos das",
    "no na nos nas",
    "ao à aos às",
    "pelo pela pelos pelas",
  ]),
  // and before a vowel
  fr: table([
    "le la les les l'",
    "du de_la des des de_l'",
    "au à_la aux aux à_l'",
    "de de de de d'",
  ]),
  // and before s + consonant, singular and plural
  it: table([
    "il la i le l' lo gli",
    "del della dei delle dell' dello degli",
    "al alla ai alle all' allo agli",
    "nel nella nei nelle nell' nello negli",
    "sul sulla sui sulle sull' sullo sugli",
    "dal dalla dai dalle dall' dallo dagli",
  ]),
  // m, f, n, plural
  de: table([
    "der die das die",
    "den die das die",
    "dem der dem den",
    "zum zur zum zu_den",
    "im in_der im in_den",
    "vom von_der vom von_den",
    "des der des der",
  ]),
};

const articlesOf = (language: Language): string[] => [...ARTICLES[language].keys()];

const GERMAN_CASES: Record<string, Case> = {
  der: "nominative",
  den: "accusative",
  des: "genitive",
};

// Foods are a fixed set, and articles ask about each many times.
const foldTerm = memo(fold);
const elides = memo(elidesInFrench);

function formFor(term: Term, language: Language): number {
  if (language === "de") return germanIndex(term);
  const start = foldTerm(term.text);
  if (language === "es" && !term.plural && /^(?:agua|haba|alga|ala|ave)\b/.test(start)) return 0;
  if (language === "it") {
    const vowel = /^h?[aeiou]/.test(start);
    const impure = term.gender !== "f" && /^(?:s[^aeiou]|[zxy]|tz|gn|ps)/.test(start);
    if (!term.plural && vowel) return 4;
    if (impure && !term.plural) return 5;
    if (term.plural && term.gender !== "f" && (impure || vowel)) return 6;
  }
  return formIndex(term);
}

function withArticle(term: Term, article: string, language: Language): string {
  const forms = ARTICLES[language].get(article);
  if (!forms) throw new Error(`"${article}" is not one of ${articlesOf(language).join(", ")}`);
  const elided = language === "fr" && (!term.plural || article === "de") && elides(term.text);
  const form = forms[elided ? 4 : formFor(term, language)] as string;
  const noun =
    language === "de" ? decline(term, GERMAN_CASES[article] ?? "dative", true) : term.text;
  return form.endsWith("'") ? form + noun : `${form} ${noun}`;
}

const AND: Record<Language, string> = { en: "and", es: "y", fr: "et", pt: "e", de: "und", it: "e" };

/** Whether a text is just the "and" that leads to one more food. */
export const isAnd = (text: string, language: Language): boolean => text === ` ${AND[language]} `;

export const hasAnd = (text: string, language: Language): boolean =>
  text.includes(` ${AND[language]} `);

export function joinList(parts: string[], language: Language): string {
  const last = parts.at(-1) ?? "";
  if (parts.length < 2) return last;
  let and = AND[language];
  if (language === "es" && /^h?i(?!e)/.test(fold(last))) and = "e";
  if (language === "it" && last.startsWith("e")) and = "ed";
  return `${parts.slice(0, -1).join(", ")} ${and} ${last}`;
}

/** Foods as a list in a sentence. English names the article once; the others repeat it. */
export function listTerms(
  terms: Term[],
  language: Language,
  article: string | undefined,
  bareCase: Case,
  continues: boolean,
): string {
  const parts = terms.map((term, at) => {
    if (article && (language !== "en" || at === 0)) return withArticle(term, article, language);
    return language === "de" ? decline(term, bareCase, false) : term.text;
  });
  return continues ? parts.join(", ") : joinList(parts, language);
}
