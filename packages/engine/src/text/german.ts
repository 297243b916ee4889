import { type FoodName, formOf } from "@finder/core";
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

/** Declines the adjectives of a name, and gives a dative plural its -n. */
export function decline(term: Term, inCase: Case, afterArticle: boolean): string {
  const ending = (afterArticle ? WEAK : STRONG)[inCase][germanIndex(term)] as string;
  const words = term.text.split(" ");
  const nounAt = words.findIndex((word) => /^\p{Lu}/u.test(word));
  return words
    .map((word, at) => {
      if (at < nounAt) return word.replace(/e[rs]?$/, ending);
      const isHead = at === nounAt && !/^\p{Lu}/u.test(words[at + 1] ?? "");
      const isLast =
        at === words.length - 1 && words.slice(nounAt).every((w) => /^\p{Lu}/u.test(w));
      // Italian plurals such as Penne and Tagliatelle keep their form.
      const takesN =
        term.plural && inCase === "dative" && /(?:(?<!ell|all|enn|uin|ett|cin)e|el|er)$/.test(word);
      return (isHead || isLast) && takesN ? `${word}n` : word;
    })
    .join(" ");
}

export const governsDative = (before: string): boolean =>
  /(?:^|\s)(?:mit|aus|von|zu|nach|bei|in|auf|samt)(?: etwas| wenig| reichlich)? $/i.test(before);

/** After these, "der Butter" reads better than "von der Butter". */
export const governsGenitive = (before: string): boolean =>
  /(?:Hälfte|Rest|Drittel|Viertel|Teil|Großteil|Wasser|Saft) $/.test(before);

function stemOf({ short, stem }: FoodName): string {
  return stem ?? formOf(short, short.gender === "f" && /e$/.test(short.one ?? ""));
}

/** "Tomatensuppe", "Kartoffel-Lauch-Suppe", "Rote-Bete-Salat". */
export function compound(names: FoodName[], ending: string): string {
  const parts = [...new Set(names.map(stemOf))].flatMap((stem) => stem.split(/[ -]/));
  if (parts.length === 1) return `${parts[0]}${ending}`;
  return [...parts, ending].map((part) => part.charAt(0).toUpperCase() + part.slice(1)).join("-");
}
