import { LANGUAGES, type Language, memo } from "@finder/core";
import { RadioRow, RowGroup } from "@finder/ui";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useMemo } from "react";
import { changePlaceAtom } from "../../atoms/change-place";
import { placeAtom } from "../../atoms/preferences";
import { LANGUAGE_NAMES } from "../../translations/language-names";
import { useText } from "../../translations/use-text";

type LanguagePickerProps = { onPicked?: () => void };

// A language's own name never changes, so a switch redraws only two of the rows.
const isCurrentAtom = memo((language: Language) =>
  atom((get) => get(placeAtom).language === language),
);

function Option({
  language,
  onPicked,
}: LanguagePickerProps & { language: Language }): ReactElement {
  const checked = useAtomValue(isCurrentAtom(language));
  const changePlace = useSetAtom(changePlaceAtom);
  const pick = (): void => {
    changePlace({ language });
    onPicked?.();
  };
  return (
    <RadioRow
      label={LANGUAGE_NAMES[language]}
      language={language}
      checked={checked}
      onPress={pick}
    />
  );
}

/** The interface changes language at the tap. */
export function LanguagePicker({ onPicked }: LanguagePickerProps): ReactElement {
  const t = useText();
  const options = useMemo(
    () =>
      LANGUAGES.map((language) => (
        <Option key={language} language={language} onPicked={onPicked} />
      )),
    [onPicked],
  );
  return (
    <RowGroup role="radiogroup" aria-label={t("place.language")}>
      {options}
    </RowGroup>
  );
}
