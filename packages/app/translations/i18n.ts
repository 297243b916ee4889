// Hermes has no Intl.PluralRules, and i18next needs it as it starts.
import "intl-pluralrules";
import { type Language, type Locale, localeChain } from "@finder/core";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { de } from "./de";
import { en, type Messages } from "./en";
import { es } from "./es";
import { es419 } from "./es-419";
import { fr } from "./fr";
import { it } from "./it";
import type { Overlay } from "./overlay";
import { pt } from "./pt";
import { ptPT } from "./pt-pt";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export const APP_NAME = "Ingredient Recipe Finder";

export const MESSAGES: Record<Language, Messages> & Partial<Record<Locale, Overlay>> = {
  es,
  en,
  fr,
  pt,
  de,
  it,
  "es-419": es419,
  "pt-PT": ptPT,
};

/** Its language is a `Locale`, which falls back as the recipes' does: es-MX, es-419, es. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(MESSAGES).map(([locale, translation]) => [locale, { translation }]),
  ),
  lng: "en",
  load: "currentOnly",
  fallbackLng: (locale) => localeChain((locale ?? "en") as Locale),
  initAsync: false,
  interpolation: { escapeValue: false },
});
