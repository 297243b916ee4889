import type { Place } from "@finder/core";
import { Button, Text } from "@finder/ui";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { placeAtom } from "../../atoms/preferences";
import { LANGUAGE_NAMES } from "../../translations/language-names";
import { useText } from "../../translations/use-text";
import { countryName } from "../place/countries";

type PlaceOfferProps = { searched: Place; onAccept: () => void };

/** After a change of language or country, offers the same search in the new ones. */
export function PlaceOffer({ searched, onAccept }: PlaceOfferProps): ReactElement | null {
  const t = useText();
  const current = useAtomValue(placeAtom);
  if (searched.language === current.language && searched.country === current.country) return null;
  const nameOf = ({ language, country }: Place): string =>
    `${LANGUAGE_NAMES[language]} · ${countryName(country, current.language)}`;
  return (
    <View className="gap-2 rounded-lg bg-accent p-3">
      <Text className="text-accent-foreground text-sm">
        {t("results.otherPlace", { place: nameOf(searched) })}
      </Text>
      <Button
        small
        label={t("results.searchHere", { place: nameOf(current) })}
        onPress={onAccept}
      />
    </View>
  );
}
