import { formOf, type Gender, type Noun } from "@finder/core";

/** A noun as it stands in one sentence. */
export type Term = { text: string; gender: Gender; plural: boolean };

export function termOf(noun: Noun, several: boolean): Term {
  const plural = noun.one === undefined || (several && noun.many !== undefined);
  // The Italian egg changes gender: l'uovo, le uova.
  const gender = plural && noun.many?.startsWith("uova") ? "f" : noun.gender;
  return { text: formOf(noun, several), gender, plural };
}

/** 0 to 3: masculine, feminine, masculine plural, feminine plural. */
export const formIndex = ({ gender, plural }: Pick<Term, "gender" | "plural">): number =>
  (gender === "f" ? 1 : 0) + (plural ? 2 : 0);
