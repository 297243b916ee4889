import type { Language } from "@finder/core";
import { germanIndex } from "./german";
import { formIndex, type Term } from "./term";

type Features = Pick<Term, "gender" | "plural">;

// Two forms are singular and plural. Four are m, f, m plural, f plural; in German m, f, n, plural.
const irregular = (list: string): Map<string, string[]> =>
  new Map(list.split(" ").map((forms) => [forms.split("/")[0] as string, forms.split("/")]));

const IRREGULAR: Record<Language, Map<string, string[]>> = {
  en: irregular("is/are has/have its/their"),
  es: irregular(
    "esté/estén está/están quede/queden queda/quedan sea/sean es/son se/se bien/bien muy/muy casi/casi y/y " +
      "dore/doren ablande/ablanden suelte/suelten tome/tomen empiece/empiecen él/ella/ellos/ellas",
  ),
  pt: irregular(
    "esteja/estejam está/estão estiver/estiverem fique/fiquem ficar/ficarem estar/estarem " +
      "dourar/dourarem murchar/murcharem amolecer/amolecerem amaciar/amaciarem bem/bem e/e se/se " +
      "ele/ela/eles/elas cru/crua/crus/cruas",
  ),
  fr: irregular(
    "soit/soient est/sont il/elle/ils/elles le/la/les/les bien/bien et/et frais/fraîche/frais/fraîches " +
      "sec/sèche/secs/sèches mou/molle/mous/molles entier/entière/entiers/entières " +
      "rassis/rassise/rassis/rassises épais/épaisse/épais/épaisses",
  ),
  it: irregular(
    "è/sono sia/siano sarà/saranno risulta/risultano diventa/diventano ben/ben e/e si/si " +
      "fresco/fresca/freschi/fresche secco/secca/secchi/secche bianco/bianca/bianchi/bianche",
  ),
  de: irregular(
    "ist/sind wird/werden hat/haben er/sie/es/sie ihn/sie/es/sie ihm/ihr/ihm/ihnen " +
      "der/die/das/die den/die/das/die dem/der/dem/den",
  ),
};

function byRule(word: string, { gender, plural }: Features, language: Language): string {
  const feminine = gender === "f";
  if (language === "it") {
    if (word.endsWith("o")) return word.slice(0, -1) + "oaie"[formIndex({ gender, plural })];
    return plural ? word.replace(/e$/, "i") : word;
  }
  if (language === "fr") {
    const gendered = feminine && !word.endsWith("e") ? `${word.replace(/x$/, "s")}e` : word;
    return plural && !/[sx]$/.test(gendered) ? `${gendered}s` : gendered;
  }
  if (language === "es" || language === "pt") {
    const gendered = feminine ? word.replace(/o$/, "a") : word;
    return plural ? gendered + (/[aeo]$/.test(gendered) ? "s" : "es") : gendered;
  }
  return word;
}

/** One of two forms by number, or of four by gender and number. */
export function pickForm(forms: string[], features: Features, language: Language): string {
  if (forms.length === 2) return forms[features.plural ? 1 : 0] as string;
  return forms[language === "de" ? germanIndex(features) : formIndex(features)] as string;
}

function inflect(word: string, features: Features, language: Language): string {
  if (word.includes("/")) return pickForm(word.split("/"), features, language);
  const forms = IRREGULAR[language].get(word);
  if (forms) return pickForm(forms, features, language);
  // A pronoun joined to the word before it: "coupez-le", "qu'il".
  const [, before, pronoun] = (language === "fr" && /^(.+[-'])(le|il)$/.exec(word)) || [];
  if (before && pronoun) return before + inflect(pronoun, features, language);
  return byRule(word, features, language);
}

/** Makes words written in the masculine singular agree: "esté dorado" to "estén doradas". */
export const agree = (words: string, features: Features, language: Language): string =>
  words
    .split(" ")
    .map((word) => inflect(word, features, language))
    .join(" ");

/** What a list of foods agrees as: plural, and feminine only when all are. */
export function jointFeatures(terms: Term[]): Features {
  const [first] = terms;
  if (first && terms.length === 1) return first;
  return { plural: true, gender: terms.every(({ gender }) => gender === "f") ? "f" : "m" };
}
