import { LANGUAGES } from "@finder/core";
import { RadioRow, RowGroup } from "@finder/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES } from "./names";
import { usePlace } from "./use-place";

/** The interface changes language at the tap. */
export function LanguagePicker({ onPicked }: { onPicked?: () => void }): ReactElement {
  const { t } = useTranslation();
  const [place, changePlace] = usePlace();
  return (
    <RowGroup role="radiogroup" aria-label={t("place.language")}>
      {LANGUAGES.map((language) => (
        <RadioRow
          key={language}
          label={LANGUAGE_NAMES[language]}
          language={language}
          checked={language === place.language}
          onPress={() => {
            changePlace({ language });
            onPicked?.();
          }}
        />
      ))}
    </RowGroup>
  );
}
