import { isCountry, type Language, languageSchema, type Place } from "@finder/core";

type DeviceLocale = { languageCode: string | null; regionCode: string | null };

const LIKELIEST_COUNTRY: Record<Language, string> = {
  es: "ES",
  en: "US",
  fr: "FR",
  pt: "BR",
  de: "DE",
  it: "IT",
};

/** What onboarding suggests, from the device's locales in order of preference. */
export function placeFromLocales(locales: readonly DeviceLocale[]): Place {
  const [language = "en"] = locales.flatMap(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data ?? [],
  );
  const regions = locales.flatMap(({ regionCode }) => regionCode ?? []);
  // "419" is Latin America, not a country; most of its Spanish speakers live in Mexico.
  const fallback = regions.includes("419") ? "MX" : LIKELIEST_COUNTRY[language];
  return { language, country: isCountry(regions[0] ?? "") ? (regions[0] as string) : fallback };
}
