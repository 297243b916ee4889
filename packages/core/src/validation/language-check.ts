import { LANGUAGES, type Language } from "../locale";

const markers = (list: string): Set<string> => new Set(list.split(" "));

// Frequent in one language's recipes and rare in the others'.
const MARKERS: Record<Language, Set<string>> = {
  en: markers("the and with until into then over add to of for it heat stir cook serve"),
  es: markers("el los las y hasta fuego añade agrega sartén aceite deja sirve cocina mezcla"),
  fr: markers("les et avec jusqu dans du feu ajoutez faites laissez pendant une puis au sur"),
  pt: markers("o os com até em uma fogo ao lume junte deixe sirva cozinhe misture na do"),
  de: markers("die den das der und mit bis dem bei einem einer lassen minuten auf geben"),
  it: markers("il gli di per finché fino fuoco nel minuti aggiungete cuocete della poi olio"),
};

/** Whether a text is clearly in another language. Text too short to tell is given the benefit. */
export function isInOtherLanguage(text: string, language: Language): boolean {
  const words = text.toLowerCase().split(/[^\p{L}]+/u);
  const count = (candidate: Language): number =>
    words.reduce((sum, word) => sum + (MARKERS[candidate].has(word) ? 1 : 0), 0);
  const needed = Math.max(2, 2 * count(language) + 1);
  return LANGUAGES.some((other) => other !== language && count(other) >= needed);
}
