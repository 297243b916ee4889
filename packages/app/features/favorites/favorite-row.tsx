import { SwipeCard, Text } from "@finder/ui";
import { useAtomValue } from "jotai";
import { memo } from "react";
import { libraryAtom } from "../../atoms/library";
import { openRecipe } from "../../components/navigation";
import { offerUndo } from "../../components/notices";
import { useText } from "../../translations/use-text";
import { RecipeFacts } from "../recipe/recipe-facts";

export const FavoriteRow = memo(function FavoriteRow({ recipeId }: { recipeId: string }) {
  const t = useText();
  const library = useAtomValue(libraryAtom);
  const recipe = library.recipe(recipeId);
  const title = recipe?.title ?? t("favorites.damaged");
  return (
    <SwipeCard
      itemId={recipeId}
      deleteLabel={t("recipe.unsave", { title })}
      onDelete={() => offerUndo(recipeId, library.removeFavorite(recipeId))}
      onPress={() => openRecipe(recipeId)}
    >
      <Text className="font-semibold" language={recipe?.language}>
        {title}
      </Text>
      {recipe && <RecipeFacts recipe={recipe} />}
    </SwipeCard>
  );
});
