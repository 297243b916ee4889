import { LANGUAGES, type Locale, languageOf, localeOf, NO_DIET } from "@finder/core";
import { describeDate, describeDuration, describeOptions } from "../translations/describe";
import { i18n, MESSAGES } from "../translations/i18n";

const flatten = (node: object, path = ""): [string, string][] =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const textsOf = (locale: Locale) => new Map(flatten(MESSAGES[locale]));
const slotsIn = (text = "") => (text.match(/{{\w+}}/g) ?? []).sort();
const english = textsOf("en");

describe.each(LANGUAGES)("%s", (language) => {
  const texts = textsOf(language);

  it("has every key", () => {
    expect([...texts.keys()].sort()).toEqual([...english.keys()].sort());
  });

  it("has every plural form that the language needs", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const needed = [...texts]
      .filter(([, text]) => text.includes("{{count}}"))
      .flatMap(([key]) => pluralCategories.map((form) => `${key.split("_")[0]}_${form}`));
    expect([...texts.keys()]).toEqual(expect.arrayContaining(needed));
    expect(needed.length).toBeGreaterThan(0);
  });
});

it.each(Object.keys(MESSAGES) as Locale[])("%s fills the slots that English does", (locale) => {
  for (const [key, text] of textsOf(locale)) {
    expect([key, slotsIn(text)]).toEqual([key, slotsIn(english.get(key))]);
  }
});

it.each(["es-419", "pt-PT"] as const)("%s holds only what differs", (locale) => {
  const base = textsOf(languageOf(locale));
  expect([...textsOf(locale)].filter(([key, text]) => base.get(key) === text)).toEqual([]);
});

it.each([
  ["es", "ES", "Raciones"],
  ["es", "MX", "Porciones"],
  ["es", "AR", "Porciones"],
  ["pt", "BR", "Porções"],
  ["pt", "PT", "Doses"],
  ["de", "CH", "Portionen"],
  ["en", "JP", "Servings"],
] as const)("says servings in %s/%s as %s", (language, country, word) => {
  expect(i18n.getFixedT(localeOf({ language, country }))("options.servings")).toBe(word);
});

it("describes a search as the header shows it", () => {
  const diet = { ...NO_DIET, vegan: true, vegetarian: true };
  const describe = (locale: Locale, servings: number) =>
    describeOptions(i18n.getFixedT(locale), { servings, diet, maxMinutes: 30 });
  expect(describe("en", 4)).toBe("4 people · vegan · ≤30 min");
  expect(describe("fr-CA", 1)).toBe("1 personne · végan · ≤30 min");
});

it("writes long times in hours", () => {
  const t = i18n.getFixedT("de");
  expect([90, 180, 745, null].map((minutes) => describeDuration(t, minutes))).toEqual([
    "90 Min.",
    "3 Std.",
    "12 Std. 25 Min.",
    "Dauer unbekannt",
  ]);
});

it("writes dates as the country does", () => {
  const january = new Date(2025, 0, 15, 18, 30).toISOString();
  expect(describeDate(january, { language: "de", country: "AT" })).toMatch(/^15\. Jän/);
  expect(describeDate(january, { language: "en", country: "US" })).toMatch(/^Jan 15.*6:30\sPM/);
});
