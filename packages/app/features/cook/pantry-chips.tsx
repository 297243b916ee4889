import { activeDiets, addEntries } from "@finder/core";
import { starterFoods } from "@finder/core/bundled";
import { Chip, ChipGroup, Text } from "@finder/ui";
import { useAtom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ingredientsAtom, withoutEntered } from "../../atoms/cook-form";
import { placeAtom } from "../../atoms/preferences";
import { cookOptionsAtom } from "../../atoms/search-options";
import { useText } from "../../translations/use-text";

// Past this many entries the cook has got going, and the room is better left to the options.
const STARTERS_UNTIL = 5;

/** What was entered, and everyday foods of the country to start from. */
export function PantryChips(): ReactElement {
  const t = useText();
  const [ingredients, setIngredients] = useAtom(ingredientsAtom);
  const place = useAtomValue(placeAtom);
  const diets = activeDiets(useAtomValue(cookOptionsAtom).diet);
  const starters =
    ingredients.length < STARTERS_UNTIL
      ? withoutEntered(starterFoods(place, diets), ingredients)
      : [];
  return (
    <>
      {ingredients.length > 0 && (
        <ChipGroup>
          {ingredients.map((name) => (
            <Chip
              key={name}
              removable
              label={name}
              aria-label={t("cook.removeNamed", { name })}
              onPress={() => setIngredients((list) => list.filter((entry) => entry !== name))}
            />
          ))}
        </ChipGroup>
      )}
      {starters.length > 0 && (
        <View className="gap-2">
          <Text variant="caption">{t("cook.starters")}</Text>
          <ChipGroup>
            {starters.map((name, position) => (
              <Chip
                // By place, so that a change of language relabels the chips and keeps the focus.
                key={position}
                icon="plus"
                label={name}
                aria-label={t("cook.addNamed", { name })}
                onPress={() => setIngredients((list) => addEntries(list, name).ingredients)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </>
  );
}
