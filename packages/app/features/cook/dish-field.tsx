import { MAX_DISH_LENGTH } from "@finder/core";
import { suggestDishes } from "@finder/core/bundled";
import { Text, TextField } from "@finder/ui";
import { useAtom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { dishNameAtom } from "../../atoms/cook-form";
import { localeAtom } from "../../atoms/preferences";
import { useText } from "../../translations/use-text";
import { MAX_SUGGESTIONS, Suggestions } from "./suggestions";

export function DishField({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const t = useText();
  const [name, setName] = useAtom(dishNameAtom);
  const locale = useAtomValue(localeAtom);
  const matches = name ? suggestDishes(name, locale, MAX_SUGGESTIONS) : [];
  const tooLong = name.trim().length > MAX_DISH_LENGTH;
  return (
    <View className="gap-2">
      <Text variant="label">{t("cook.dishLabel")}</Text>
      <TextField
        icon="search"
        label={t("cook.dishLabel")}
        placeholder={t("cook.dishPlaceholder")}
        value={name}
        error={tooLong ? t("cook.dishTooLong", { max: MAX_DISH_LENGTH }) : undefined}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setName}
        onSubmitEditing={onSubmit}
      />
      <Suggestions names={matches.includes(name) ? [] : matches} onPick={setName} />
    </View>
  );
}
