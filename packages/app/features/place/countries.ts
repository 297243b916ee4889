import { COUNTRIES, fold, LANGUAGES, type Language, memo } from "@finder/core";
import de from "i18n-iso-countries/langs/de.json";
import en from "i18n-iso-countries/langs/en.json";
import es from "i18n-iso-countries/langs/es.json";
import fr from "i18n-iso-countries/langs/fr.json";
import it from "i18n-iso-countries/langs/it.json";
import pt from "i18n-iso-countries/langs/pt.json";

type CountryNames = Record<string, string | string[]>;

const ISO_NAMES: Record<Language, { countries: CountryNames }> = { es, en, fr, pt, de, it };

// Where the list's first name is not what people say, or is wrong (its two Congos in Portuguese).
const EVERYDAY_NAMES: Record<Language, Record<string, string>> = {
  es: { KP: "Corea del Norte", KR: "Corea del Sur", LA: "Laos", SY: "Siria" },
  en: {
    CI: "Côte d'Ivoire",
    CN: "China",
    FM: "Micronesia",
    GM: "Gambia",
    IR: "Iran",
    LA: "Laos",
    MD: "Moldova",
    MK: "North Macedonia",
    PS: "Palestine",
    RU: "Russia",
    SY: "Syria",
    TW: "Taiwan",
    TZ: "Tanzania",
    US: "United States",
  },
  fr: { SZ: "Eswatini", TZ: "Tanzanie" },
  pt: { CD: "República Democrática do Congo", CG: "República do Congo", SX: "Sint Maarten" },
  de: {
    CD: "Demokratische Republik Kongo",
    CZ: "Tschechien",
    RU: "Russland",
    SY: "Syrien",
    TZ: "Tansania",
    US: "Vereinigte Staaten",
  },
  it: { TW: "Taiwan" },
};

const namesOf = (code: string, language: Language): string[] =>
  [EVERYDAY_NAMES[language][code] ?? [], ISO_NAMES[language].countries[code] ?? []].flat();

export const countryName = (code: string, language: Language): string =>
  namesOf(code, language)[0] ?? code;

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - "A".charCodeAt(0);

export const flagOf = (code: string): string =>
  String.fromCodePoint(...[...code].map((c) => c.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET));

/** Sorted without accents, so that Österreich stands among the O's. */
const sortedCountries = memo((language: Language) =>
  COUNTRIES.map((code) => ({ code, key: fold(countryName(code, language)) })).sort((a, b) =>
    a.key < b.key ? -1 : 1,
  ),
);

const searchTextOf = memo((code: string) =>
  LANGUAGES.flatMap((language) => namesOf(code, language).map((name) => ` ${fold(name)}`)).join(
    "|",
  ),
);

/** Countries by code, then by their name in this language, then by any word of any name. */
export function findCountries(query: string, language: Language): string[] {
  const typed = fold(query);
  const all = sortedCountries(language);
  const matches = [
    ...all.filter(({ code }) => code.toLowerCase() === typed),
    ...all.filter(({ key }) => key.startsWith(typed)),
    ...all.filter(({ code }) => typed !== "" && searchTextOf(code).includes(` ${typed}`)),
  ];
  return [...new Set(matches.map(({ code }) => code))];
}
