import { type Locale, languageOf, type Place } from "@finder/core";

const COUNTRY: Partial<Record<Locale, string>> = {
  en: "GB",
  es: "ES",
  pt: "BR",
  fr: "FR",
  de: "DE",
  it: "IT",
  "es-419": "EC",
};

/** A place that reads a locale. */
export const placeOf = (locale: Locale): Place => ({
  language: languageOf(locale),
  country: COUNTRY[locale] ?? locale.slice(3),
});
