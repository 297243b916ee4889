import { Platform } from "react-native";
import { localeAtom } from "../atoms/preferences";
import type { AppStore } from "../atoms/services";
import { i18n } from "../translations/i18n";

// The page's `lang` restyles all of it and changes nothing that is seen, so it waits for the
// picker to slide away.
const PAGE_LANGUAGE_DELAY_MS = 300;

/** Keeps the interface in the chosen locale. It runs in the tap itself, so that one paint has it all. */
export function followLocale(store: AppStore): void {
  const translate = (): void => void i18n.changeLanguage(store.get(localeAtom));
  translate();
  store.sub(localeAtom, translate);
  if (Platform.OS !== "web") return;

  const markPage = (): void => document.documentElement.setAttribute("lang", store.get(localeAtom));
  markPage();
  store.sub(localeAtom, () => setTimeout(markPage, PAGE_LANGUAGE_DELAY_MS));
}
