import { LANGUAGES, type Language, LOCALES, type Locale } from "@finder/core";
import * as z from "zod";

export const idSchema = z.string().regex(/^[a-z][a-z0-9-]*$/, "expected a kebab-case id");

/** Fields for every locale, of which the six languages may be required. */
export const localeFields = <T extends z.ZodType>(value: T, required: boolean) =>
  Object.fromEntries(
    LOCALES.map((locale) => [
      locale,
      required && LANGUAGES.includes(locale as Language) ? value : value.optional(),
    ]),
  ) as Record<Locale, z.ZodOptional<T>>;

export const localizedSchema = z.strictObject(localeFields(z.string(), true));

export const perLanguage = <T extends z.ZodType>(value: T) => z.record(z.enum(LANGUAGES), value);

/** Parts a record into its locale fields and the rest. */
export function splitLocales<T, R extends Partial<Record<Locale, T>>>(record: R) {
  const entries = Object.entries(record);
  const isLocale = ([key]: [string, unknown]): boolean => LOCALES.includes(key as Locale);
  return {
    localized: Object.fromEntries(entries.filter(isLocale)) as Pick<R, Locale>,
    rest: Object.fromEntries(entries.filter((entry) => !isLocale(entry))) as Omit<R, Locale>,
  };
}
