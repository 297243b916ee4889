import { COUNTRIES, LANGUAGES } from "@finder/core";
import { countryName, findCountries, flagOf } from "../features/place/countries";
import { placeFromLocales } from "../platform/device-place";

it.each([
  ["de-CH", "de", "CH"],
  ["es-419", "es", "MX"],
  ["pt-BR", "pt", "BR"],
  ["ja-JP", "en", "JP"],
  ["fr", "fr", "FR"],
  ["ca-ES es-ES", "es", "ES"],
])("reads the device's %s as %s in %s", (tags, language, country) => {
  const locales = tags.split(" ").map((tag) => {
    const [languageCode, regionCode = null] = tag.split("-");
    return { languageCode, regionCode };
  });
  expect(placeFromLocales(locales)).toEqual({ language, country });
});

it.each(LANGUAGES)("lists every country under a name of its own in %s", (language) => {
  const names = findCountries("", language).map((code) => countryName(code, language));
  expect(new Set(names).size).toBe(COUNTRIES.length);
  expect(names.filter((name) => COUNTRIES.includes(name))).toEqual([]);
});

it("sorts Österreich among the O's", () => {
  const codes = findCountries("", "de");
  expect(codes[codes.indexOf("OM") + 1]).toBe("AT");
});

it.each([
  ["oster", "de", "AT"],
  ["ch", "en", "CH"],
  ["Allemagne", "it", "DE"],
  ["usa", "fr", "US"],
  ["zealand", "es", "NZ"],
] as const)("finds %s in %s as %s", (query, language, code) => {
  expect(findCountries(query, language)[0]).toBe(code);
});

it("draws a flag from the code", () => {
  expect(flagOf("BR")).toBe("🇧🇷");
});
