import type { Recipe } from "@finder/core";
import { hideToast, IconButton } from "@finder/ui";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { trackAtom } from "../../atoms/analytics";
import { libraryAtom, useShelf } from "../../atoms/library";
import { offerUndo } from "../../components/notices";
import { useText } from "../../translations/use-text";

type FavoriteButtonProps = { recipe: Recipe; className?: string };

export function FavoriteButton({ recipe, className }: FavoriteButtonProps): ReactElement {
  const t = useText();
  const library = useAtomValue(libraryAtom);
  const track = useSetAtom(trackAtom);
  const { id, title } = recipe;
  const saved = useShelf(({ favorites }) => favorites.some(({ recipeId }) => recipeId === id));

  const save = (): void => {
    hideToast(id);
    library.addFavorite(recipe);
    track("favorite_added");
  };

  return (
    <IconButton
      icon="heart"
      color={saved ? "primary" : "foreground"}
      filled={saved}
      label={t(saved ? "recipe.unsave" : "recipe.save", { title })}
      className={className}
      onPress={saved ? () => offerUndo(id, library.removeFavorite(id)) : save}
    />
  );
}
