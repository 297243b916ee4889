import { ingredientLine, type Recipe } from "@finder/core";
import { lexicon } from "@finder/core/bundled";
import { Icon, Text } from "@finder/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useText } from "../../translations/use-text";

type IngredientListProps = { recipe: Recipe; servings: number };

export function IngredientList({ recipe, servings }: IngredientListProps): ReactElement {
  const t = useText();
  return (
    <View role="list" className="gap-2.5 p-4">
      {recipe.ingredients.map((ingredient, position) => {
        const { amount, name, note } = ingredientLine(lexicon, ingredient, recipe, servings);
        return (
          <View key={position} role="listitem" className="flex-row gap-3">
            <View className="h-[1.5rem] w-5 items-center justify-center">
              {ingredient.fromPantry ? (
                <View accessible role="img" aria-label={t("recipe.have")}>
                  <Icon name="circle-check" color="primary" />
                </View>
              ) : (
                <View className="h-1.5 w-1.5 rounded-full bg-input" />
              )}
            </View>
            <Text selectable language={recipe.language} className="flex-1">
              {amount ? <Text className="font-semibold">{`${amount} `}</Text> : null}
              {name}
              {note ? <Text className="text-muted-foreground">{`, ${note}`}</Text> : null}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
