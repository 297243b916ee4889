import { memo } from "./memo";

export const LANGUAGES = ["es", "en", "fr", "pt", "de", "it"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Where a recipe is read: the language of its words, and the country of its shops and units. */
export type Place = { language: Language; country: string };

const REGIONAL_PARENTS = {
  "en-US": "en",
  "en-AU": "en",
  "es-419": "es",
  "es-MX": "es-419",
  "es-AR": "es-419",
  "es-CL": "es-419",
  "es-CO": "es-419",
  "es-PE": "es-419",
  "pt-PT": "pt",
  "fr-CA": "fr",
  "de-AT": "de",
  "de-CH": "de",
} as const;

/** A language, or a regional form of one. Bare `en` is British, `es` is Spain's, `pt` Brazil's. */
export type Locale = Language | keyof typeof REGIONAL_PARENTS;

export const LOCALES = [...LANGUAGES, ...Object.keys(REGIONAL_PARENTS)] as Locale[];

const REGIONAL_COUNTRIES: Record<keyof typeof REGIONAL_PARENTS, string> = {
  "en-US": "US CA PR PH GU VI AS MP UM MX",
  "en-AU": "AU NZ",
  "es-419": "BO BR BZ CA CR CU DO EC GT HN NI PA PR SV US VE",
  "es-MX": "MX",
  "es-AR": "AR UY PY",
  "es-CL": "CL",
  "es-CO": "CO",
  "es-PE": "PE",
  "pt-PT": "PT AO MZ CV GW ST TL MO LU CH FR AD",
  "fr-CA": "CA",
  "de-AT": "AT",
  "de-CH": "CH LI",
};

const localesOf = memo(
  (language: Language) =>
    new Map(
      Object.entries(REGIONAL_COUNTRIES)
        .filter(([locale]) => locale.startsWith(language))
        .flatMap(([locale, countries]) =>
          countries.split(" ").map((code) => [code, locale as Locale]),
        ),
    ),
);

export const localeOf = ({ language, country }: Place): Locale =>
  localesOf(language).get(country) ?? language;

export const languageOf = (locale: Locale): Language => locale.slice(0, 2) as Language;

/** The locale, then what it falls back to: es-MX, es-419, es. */
export function localeChain(locale: Locale): Locale[] {
  const parent = (REGIONAL_PARENTS as Partial<Record<Locale, Locale>>)[locale];
  return parent ? [locale, ...localeChain(parent)] : [locale];
}

/** The most specific value that a table holds for a locale. */
export function forLocale<T>(table: Partial<Record<Locale, T>>, locale: Locale): T | undefined {
  const parent = (REGIONAL_PARENTS as Partial<Record<Locale, Locale>>)[locale];
  return table[locale] ?? (parent && forLocale(table, parent));
}
