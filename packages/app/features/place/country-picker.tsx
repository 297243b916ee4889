import { RadioRow, Status, TextField } from "@finder/ui";
import { FlashList } from "@shopify/flash-list";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { changePlaceAtom } from "../../atoms/change-place";
import { placeAtom } from "../../atoms/preferences";
import { servicesAtom } from "../../atoms/services";
import { LIST_PROPS } from "../../components/list-props";
import { useText } from "../../translations/use-text";
import { countryName, findCountries, flagOf } from "./countries";

export function CountryPicker({ onPicked }: { onPicked: () => void }): ReactElement {
  const t = useText();
  const { language, country } = useAtomValue(placeAtom);
  const changePlace = useSetAtom(changePlaceAtom);
  const { devicePlace } = useAtomValue(servicesAtom);
  const [query, setQuery] = useState("");
  // The current country and the device's lead the list. Fixed, so that a pick does not reorder it.
  const [suggested] = useState([country, devicePlace.country]);
  const codes = useMemo(
    () => [...new Set([...(query.trim() ? [] : suggested), ...findCountries(query, language)])],
    [query, language, suggested],
  );
  const pick = (code: string | undefined): void => {
    if (!code) return;
    changePlace({ country: code });
    onPicked();
  };

  return (
    <>
      <View className="gap-3 px-4 pb-2">
        <TextField
          icon="search"
          label={t("place.search")}
          placeholder={t("common.search")}
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => pick(codes[0])}
        />
        {codes.length === 0 && <Status variant="caption" text={t("place.noMatch")} />}
      </View>
      <View role="radiogroup" aria-label={t("place.country")} className="flex-1">
        <FlashList
          {...LIST_PROPS}
          key={query}
          data={codes}
          keyExtractor={(code) => code}
          renderItem={({ item: code }) => (
            <RadioRow
              emblem={flagOf(code)}
              label={countryName(code, language)}
              checked={code === country}
              onPress={() => pick(code)}
            />
          )}
        />
      </View>
    </>
  );
}
