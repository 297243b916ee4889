import { MAX_INGREDIENT_LENGTH, MAX_INGREDIENTS, splitEntries } from "@finder/core";
import { suggestFoods } from "@finder/core/bundled";
import { Button, Text, TextField } from "@finder/ui";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, type ReactNode, type Ref, useRef } from "react";
import { type TextInput, View } from "react-native";
import { addEntriesAtom, entryAtom, ingredientsAtom, withoutEntered } from "../../atoms/cook-form";
import { localeAtom } from "../../atoms/preferences";
import { useText } from "../../translations/use-text";
import { MAX_SUGGESTIONS, Suggestions } from "./suggestions";

const LIMITS = { too_long: MAX_INGREDIENT_LENGTH, too_many: MAX_INGREDIENTS };

type EntryProps = { ref: Ref<TextInput>; action: ReactNode };

function Entry(props: EntryProps): ReactElement {
  const t = useText();
  const [{ text, refusal }, setEntry] = useAtom(entryAtom);
  const add = useSetAtom(addEntriesAtom);
  return (
    <TextField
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
      {...props}
    />
  );
}

/** Foods that start as the last entry typed does. Picking one adds the entries before it too. */
function Completions({ onPick }: { onPick: (entries: string) => void }): ReactElement {
  const earlier = splitEntries(useAtomValue(entryAtom).text);
  const ingredients = useAtomValue(ingredientsAtom);
  const locale = useAtomValue(localeAtom);
  const typing = earlier.pop();
  const matches = typing ? suggestFoods(typing, locale, 2 * MAX_SUGGESTIONS) : [];
  return (
    <Suggestions
      names={withoutEntered(matches, ingredients).slice(0, MAX_SUGGESTIONS)}
      onPick={(name) => onPick([...earlier, name].join("\n"))}
    />
  );
}

export function IngredientField(): ReactElement {
  const t = useText();
  const field = useRef<TextInput>(null);
  const add = useSetAtom(addEntriesAtom);
  const addAndStay = (entries?: string): void => {
    add(entries);
    field.current?.focus();
  };
  return (
    <View className="gap-2">
      <Text variant="label">{t("cook.ingredientLabel")}</Text>
      <Entry
        ref={field}
        action={<Button variant="outline" label={t("cook.add")} onPress={() => addAndStay()} />}
      />
      <Completions onPick={addAndStay} />
    </View>
  );
}
