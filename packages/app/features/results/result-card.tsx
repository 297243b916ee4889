import { missingIngredients, type Recipe } from "@finder/core";
import { lexicon } from "@finder/core/bundled";
import { Card, Fact, Text, Touchable } from "@finder/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { openRecipe } from "../../components/navigation";
import { useText } from "../../translations/use-text";
import { FavoriteButton } from "../favorites/favorite-button";
import { RecipeFacts } from "../recipe/recipe-facts";

/** `fromPantry` says that the cook listed what they have, so the card can say what they lack. */
type ResultCardProps = { recipe: Recipe; fromPantry: boolean };

function Shopping({ recipe, fromPantry }: ResultCardProps): ReactElement {
  const t = useText();
  const missing = new Set(missingIngredients(lexicon, recipe).map(({ name }) => name));
  if (!fromPantry) {
    return (
      <Fact icon="shopping-basket">
        {t("counts.ingredients", { count: recipe.ingredients.length })}
      </Fact>
    );
  }
  return missing.size === 0 ? (
    <Fact icon="circle-check" tone="accent-foreground">
      {t("results.haveEverything")}
    </Fact>
  ) : (
    <Fact icon="shopping-basket" tone="destructive">
      {t("results.missing", { names: [...missing].join(", ") })}
    </Fact>
  );
}

export function ResultCard({ recipe, fromPantry }: ResultCardProps): ReactElement {
  return (
    <Card testID="result-card">
      <Touchable className="gap-2 p-4 active:bg-secondary" onPress={() => openRecipe(recipe.id)}>
        <Text variant="heading" language={recipe.language} className="pr-10">
          {recipe.title}
        </Text>
        <RecipeFacts recipe={recipe} />
        <View className="mt-1 border-border border-t pt-3">
          <Shopping recipe={recipe} fromPantry={fromPantry} />
        </View>
      </Touchable>
      <FavoriteButton recipe={recipe} className="absolute top-1.5 right-1.5" />
    </Card>
  );
}
