import { LANGUAGES, type Language } from "@finder/core";
import { RadioRow, RowGroup } from "@finder/ui";
import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactElement } from "react";
import { changePlaceAtom } from "../../atoms/change-place";
import { placeAtom } from "../../atoms/preferences";
import { LANGUAGE_NAMES } from "../../translations/language-names";
import { useText } from "../../translations/use-text";

type LanguagePickerProps = { onPicked?: () => void };
type OptionProps = LanguagePickerProps & { language: Language; checked: boolean };

// A language's own name never changes, so a switch redraws only two of these.
const Option = memo(function Option({ language, checked, onPicked }: OptionProps) {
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
});

/** The interface changes language at the tap. */
export function LanguagePicker({ onPicked }: LanguagePickerProps): ReactElement {
  const t = useText();
  const current = useAtomValue(placeAtom).language;
  return (
    <RowGroup role="radiogroup" aria-label={t("place.language")}>
      {LANGUAGES.map((language) => (
        <Option
          key={language}
          language={language}
          checked={language === current}
          onPicked={onPicked}
        />
      ))}
    </RowGroup>
  );
}
