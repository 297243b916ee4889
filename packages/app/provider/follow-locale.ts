import { afterPaint } from "@finder/ui";
import { Platform } from "react-native";
import { localeAtom } from "../atoms/preferences";
import type { AppStore } from "../atoms/services";
import { i18n } from "../translations/i18n";

/** Keeps the interface in the chosen locale. It runs in the tap itself, so that one paint has it all. */
export function followLocale(store: AppStore): void {
  const apply = (): void => {
    const locale = store.get(localeAtom);
    void i18n.changeLanguage(locale);
    // This restyles the whole page, and changes nothing that is seen.
    if (Platform.OS === "web")
      afterPaint(() => document.documentElement.setAttribute("lang", locale));
  };
  apply();
  store.sub(localeAtom, apply);
}
