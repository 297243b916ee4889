import { capitalize, type Recipe, type Substitution } from "@finder/core";
import { Fact, RowGroup, Screen, ScreenBody, ScreenTitle, Section } from "@finder/ui";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { trackAtom } from "../../atoms/analytics";
import { libraryAtom } from "../../atoms/library";
import { TopBar } from "../../components/top-bar";
import { useText } from "../../translations/use-text";
import { NotFoundScreen } from "../fallback/not-found-screen";
import { FavoriteButton } from "../favorites/favorite-button";
import { ServingsRow } from "../options/servings-row";
import { IngredientList } from "./ingredient-list";
import { RecipeFacts } from "./recipe-facts";
import { ShareButton } from "./share-button";
import { TextSection } from "./text-section";

const describeSwap = ({ from, to, note }: Substitution): string =>
  `${capitalize(from)} → ${to}${note ? `. ${capitalize(note)}` : ""}`;

function RecipeDetail({ recipe }: { recipe: Recipe }): ReactElement {
  const t = useText();
  const [servings, setServings] = useState(recipe.baseServings);
  const track = useSetAtom(trackAtom);
  useEffect(() => track("recipe_opened"), [track]);
  const { language } = recipe;

  return (
    <Screen>
      <TopBar>
        <ShareButton recipe={recipe} servings={servings} />
        <FavoriteButton recipe={recipe} />
      </TopBar>
      <ScreenBody>
        <View className="-mt-3 gap-1.5">
          <ScreenTitle title={recipe.title} language={language} />
          <RecipeFacts recipe={recipe} />
        </View>
        <Section title={t("recipe.ingredients")}>
          <RowGroup>
            <ServingsRow value={servings} onChange={setServings} />
            <IngredientList recipe={recipe} servings={servings} />
          </RowGroup>
          {recipe.ingredients.some(({ fromPantry }) => fromPantry) && (
            <Fact icon="circle-check" tone="accent-foreground">
              {t("recipe.have")}
            </Fact>
          )}
          {servings !== recipe.baseServings && (
            <Fact icon="info">
              {t("recipe.writtenFor", {
                people: t("counts.people", { count: recipe.baseServings }),
              })}
            </Fact>
          )}
        </Section>
        <TextSection numbered title={t("recipe.steps")} lines={recipe.steps} language={language} />
        <TextSection title={t("recipe.tips")} lines={recipe.tips} language={language} />
        <TextSection
          title={t("recipe.substitutions")}
          lines={recipe.substitutions.map(describeSwap)}
          language={language}
        />
        <TextSection
          title={t("recipe.servingIdeas")}
          lines={recipe.servingIdeas}
          language={language}
        />
      </ScreenBody>
    </Screen>
  );
}

export function RecipeScreen({ recipeId }: { recipeId: string }): ReactElement {
  const library = useAtomValue(libraryAtom);
  // Held, so that the recipe stays on screen when its last favorite is removed.
  const recipe = useMemo(() => library.recipe(recipeId), [library, recipeId]);
  return recipe ? <RecipeDetail key={recipe.id} recipe={recipe} /> : <NotFoundScreen />;
}
