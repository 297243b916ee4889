import { RecipeScreen } from "@finder/app";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function RecipeRoute(): ReactElement {
  return <RecipeScreen recipeId={useLocalSearchParams<{ id: string }>().id} />;
}
