import { capitalize, type FoodName, formOf } from "@finder/core";
import type { Term } from "./term";

export type Case = "nominative" | "accusative" | "dative" | "genitive";

// Masculine, feminine, neuter, plural.
const STRONG: Record<Case, string[]> = {
  nominative: ["er", "e", "es", "e"],
  accusative: ["en", "e", "es", "e"],
  dative: ["em", "er", "em", "en"],
  genitive: ["en", "er", "en", "er"],
};
const WEAK: Record<Case, string[]> = {
  nominative: ["e", "e", "e", "en"],
  accusative: ["en", "e", "e", "en"],
  dative: ["en", "en", "en", "en"],
  genitive: ["en", "en", "en", "en"],
};

export const germanIndex = ({ gender, plural }: Pick<Term, "gender" | "plural">): number =>
  plural ? 3 : "mfn".indexOf(gender);

export const adjectiveEnding = (term: Term, inCase: Case, afterArticle: boolean): string =>
  (afterArticle ? WEAK : STRONG)[inCase][germanIndex(term)] as string;

// Nouns made from adjectives, which decline as adjectives: "das Faschierte".
const ADJECTIVAL = /^(?:Faschiert|Gehackt|Geschnetzelt|Geselcht)es$/;

// Italian plurals such as Penne and Tagliatelle, and Spätzle, take no dative -n.
const TAKES_DATIVE_N = /(?:(?<!ell|all|enn|uin|ett|cin|tzl)e|el|er)$/;

function nounIn(word: string, { gender, plural }: Term, inCase: Case): string {
  if (plural) return inCase === "dative" && TAKES_DATIVE_N.test(word) ? `${word}n` : word;
  if (inCase !== "genitive" || gender === "f") return word;
  if (/(?:bis|nis)$/.test(word)) return `${word}ses`;
  return word + (/(?:[sßxz]|sch)$/.test(word) ? "es" : "s");
}

/** Declines the adjectives of a name, and gives its noun the ending of the case. */
export function decline(term: Term, inCase: Case, afterArticle: boolean): string {
  const ending = adjectiveEnding(term, inCase, afterArticle);
  const words = term.text.split(" ");
  const isNoun = (word = ""): boolean => /^\p{Lu}/u.test(word);
  const firstNoun = words.findIndex((word) => isNoun(word));
  const head = words.findIndex((word, at) => isNoun(word) && !isNoun(words[at + 1]));
  return words
    .map((word, at) => {
      if (at < firstNoun || ADJECTIVAL.test(word)) return word.replace(/e[rs]?$/, ending);
      return at === head ? nounIn(word, term, inCase) : word;
    })
    .join(" ");
}

// A preposition, right before the food or before a list that the food continues.
const DATIVE =
  /(?:^|\s)(?:[Mm]it|[Aa]us|[Vv]on|[Zz]u|[Nn]ach|[Bb]ei|[Ii]n|[Aa]uf|samt)(?: etwas| wenig| reichlich| \p{Ll}+e[mn]|(?: \p{Ll}+e[mnr])? \p{Lu}[\p{L}-]+(?:, [\p{L} -]+)*(?:,| oder| und))? $/u;

/** The case of a food without an article, from the words before it. */
export function caseAfter(before: string): Case {
  if (DATIVE.test(before)) return "dative";
  return /(?:^|passt |passen )$/.test(before) ? "nominative" : "accusative";
}

/** After these, "der Butter" reads better than "von der Butter". */
export const governsGenitive = (before: string): boolean =>
  /(?:Hälfte|Rest|Dritteln?|Vierteln?|Teil|Großteil|Wasser|Saft|Schale|Fruchtfleisch|Kerne|Haut|Flüssigkeit) $/.test(
    before,
  );

function stemOf({ short, stem }: FoodName): string {
  return stem ?? formOf(short, short.gender === "f" && /e$/.test(short.one ?? ""));
}

/** "Tomatensuppe", "Kartoffel-Lauch-Suppe", "Rote-Bete-Salat". */
export function compound(names: FoodName[], ending: string): string {
  const parts = [...new Set(names.map(stemOf))].flatMap((stem) => stem.match(/[^ -]+/g) ?? []);
  if (parts.length === 1) return `${parts[0]}${ending}`;
  return [...parts, ending].map(capitalize).join("-");
}
