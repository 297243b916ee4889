import { afterPaint } from "@finder/ui";
import type { TFunction } from "i18next";
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { i18n } from "./i18n";

const TextContext = createContext<TFunction>(i18n.t);

/** Listens for all: each `useTranslation` copies the i18next instance when the language changes. */
export function TextProvider({ children }: { children: ReactNode }): ReactElement {
  return <TextContext value={useTranslation().t}>{children}</TextContext>;
}

/** Translates a key into the current language. */
export const useText = (): TFunction => use(TextContext);

type CoveredProps = { children: ReactNode; when?: boolean };

/** For what the language picker or another tab covers. It is relabelled just after what is seen. */
export function Covered({ children, when = true }: CoveredProps): ReactElement {
  const t = useText();
  // Not `useDeferredValue`, whose render the picker's slide can put off for a second.
  const [later, setLater] = useState(() => t);
  useEffect(() => afterPaint(() => setLater(() => t)), [t]);
  return <TextContext value={when ? later : t}>{children}</TextContext>;
}
