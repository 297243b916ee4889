import type { Recipe } from "@finder/core";
import { IconButton } from "@finder/ui";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { trackAtom } from "../../atoms/analytics";
import { notify } from "../../components/notices";
import { shareText } from "../../platform/share";
import { useText } from "../../translations/use-text";
import { recipeAsText } from "./plain-text";

type ShareButtonProps = { recipe: Recipe; servings: number };

export function ShareButton({ recipe, servings }: ShareButtonProps): ReactElement {
  const t = useText();
  const track = useSetAtom(trackAtom);

  async function share(): Promise<void> {
    try {
      const outcome = await shareText(recipe.title, recipeAsText(recipe, servings));
      if (outcome === "copied") notify("notices.copied");
      track("recipe_shared");
    } catch {
      notify("notices.shareFailed");
    }
  }

  return <IconButton icon="share" label={t("recipe.share")} onPress={share} />;
}
