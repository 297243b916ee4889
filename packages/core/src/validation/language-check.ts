import { LANGUAGES, type Language } from "../locale";

// Frequent in one language's recipes and rare in the others'.
const MARKERS: Record<Language, string> = {
  en: "the and with until into then over add to of for it heat stir cook serve",
  es: "el los las y hasta fuego añade agrega sartén aceite deja sirve cocina mezcla",
  fr: "les et avec jusqu dans du feu ajoutez faites laissez pendant une puis au sur",
  pt: "o os com até em uma fogo ao lume junte deixe sirva cozinhe misture na do",
  de: "die den das der und mit bis dem bei einem einer lassen minuten auf geben",
  it: "il gli di per finché fino fuoco nel minuti aggiungete cuocete della poi olio",
};

const MARKED = new Map(
  LANGUAGES.flatMap((language) => MARKERS[language].split(" ").map((word) => [word, language])),
);

/** Whether a text is clearly in another language. Text too short to tell is given the benefit. */
export function isInOtherLanguage(text: string, language: Language): boolean {
  const counts: Partial<Record<Language, number>> = {};
  for (const word of text.toLowerCase().match(/[a-zà-ÿ]+/g) ?? []) {
    const marked = MARKED.get(word);
    if (marked) counts[marked] = (counts[marked] ?? 0) + 1;
  }
  const needed = Math.max(2, 2 * (counts[language] ?? 0) + 1);
  return LANGUAGES.some((other) => (counts[other] ?? 0) >= needed);
}
