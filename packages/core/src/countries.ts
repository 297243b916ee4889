import codes from "i18n-iso-countries/codes.json";

/** Every ISO 3166-1 alpha-2 code, and Kosovo's user-assigned XK. */
export const COUNTRIES: readonly string[] = codes.map(([alpha2]) => alpha2 as string);

const KNOWN = new Set(COUNTRIES);

export const isCountry = (code: string): boolean => KNOWN.has(code);
