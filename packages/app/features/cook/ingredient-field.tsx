import { MAX_INGREDIENT_LENGTH, MAX_INGREDIENTS, splitEntries } from "@finder/core";
import { suggestFoods } from "@finder/core/bundled";
import { Button, Text, TextField } from "@finder/ui";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";
import { addEntriesAtom, entryAtom, ingredientsAtom, withoutEntered } from "../../atoms/cook-form";
import { localeAtom } from "../../atoms/preferences";
import { MAX_SUGGESTIONS, Suggestions } from "./suggestions";

const LIMITS = { too_long: MAX_INGREDIENT_LENGTH, too_many: MAX_INGREDIENTS };

export function IngredientField(): ReactElement {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const [{ text, refusal }, setEntry] = useAtom(entryAtom);
  const add = useSetAtom(addEntriesAtom);
  const ingredients = useAtomValue(ingredientsAtom);
  const locale = useAtomValue(localeAtom);

  const earlier = splitEntries(text);
  const typing = earlier.pop();
  const matches = typing ? suggestFoods(typing, locale, 2 * MAX_SUGGESTIONS) : [];
  const suggestions = withoutEntered(matches, ingredients).slice(0, MAX_SUGGESTIONS);

  const addAndStay = (entries?: string): void => {
    add(entries);
    field.current?.focus();
  };

  return (
    <View className="gap-2">
      <Text variant="label">{t("cook.ingredientLabel")}</Text>
      <TextField
        ref={field}
        label={t("cook.ingredientLabel")}
        placeholder={t("cook.ingredientPlaceholder")}
        value={text}
        error={refusal && t(`cook.refused.${refusal}`, { max: LIMITS[refusal] })}
        // A one-line field would join the lines of a pasted list.
        multiline
        submitBehavior="submit"
        enterKeyHint="enter"
        onChangeText={(typed) => (typed.includes("\n") ? add(typed) : setEntry({ text: typed }))}
        onSubmitEditing={() => add()}
        onKeyPress={(event) => {
          // Browsers ignore `submitBehavior`.
          if (event.nativeEvent.key !== "Enter") return;
          event.preventDefault();
          add();
        }}
        action={<Button variant="outline" label={t("cook.add")} onPress={() => addAndStay()} />}
      />
      <Suggestions
        names={suggestions}
        onPick={(name) => addAndStay([...earlier, name].join("\n"))}
      />
    </View>
  );
}
