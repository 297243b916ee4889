import { Chip, SelectRow } from "@finder/ui";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { placeAtom } from "../../atoms/preferences";
import { PickerSheet } from "../../components/picker-sheet";
import { LANGUAGE_NAMES } from "../../translations/language-names";
import { useText } from "../../translations/use-text";
import { countryName } from "./countries";
import { CountryPicker } from "./country-picker";
import { LanguagePicker } from "./language-picker";

/** A row in a form, or a chip in a header. Both open the same picker. */
type ControlProps = { look: "row" | "chip" };

const ICONS = { language: "languages", country: "map-pin" } as const;

type TriggerProps = ControlProps & { kind: keyof typeof ICONS; name: string; onPress: () => void };

function Trigger({ look, kind, name, onPress }: TriggerProps): ReactElement {
  const t = useText();
  const shared = { icon: ICONS[kind], onPress };
  return look === "row" ? (
    <SelectRow {...shared} label={t(`place.${kind}`)} value={name} />
  ) : (
    <Chip {...shared} quiet label={name} aria-label={t(`place.${kind}Is`, { name })} />
  );
}

export function LanguageControl({ look }: ControlProps): ReactElement {
  const t = useText();
  const name = LANGUAGE_NAMES[useAtomValue(placeAtom).language];
  return (
    <PickerSheet
      title={t("place.language")}
      trigger={(open) => <Trigger look={look} kind="language" name={name} onPress={open} />}
    >
      {(close) => (
        <View className="px-4">
          <LanguagePicker onPicked={close} />
        </View>
      )}
    </PickerSheet>
  );
}

export function CountryControl({ look }: ControlProps): ReactElement {
  const t = useText();
  const { language, country } = useAtomValue(placeAtom);
  const name = countryName(country, language);
  return (
    <PickerSheet
      tall
      title={t("place.country")}
      trigger={(open) => <Trigger look={look} kind="country" name={name} onPress={open} />}
    >
      {(close) => <CountryPicker onPicked={close} />}
    </PickerSheet>
  );
}
