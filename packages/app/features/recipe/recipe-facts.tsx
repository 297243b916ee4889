import { MODEL_SOURCE, type Recipe } from "@finder/core";
import { Fact } from "@finder/ui";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { placeAtom } from "../../atoms/preferences";
import { describeDuration } from "../../translations/describe";
import { LANGUAGE_NAMES } from "../../translations/language-names";
import { useText } from "../../translations/use-text";

/** Time and difficulty, and a tag if the recipe is in another language or a model's work. */
export function RecipeFacts({ recipe }: { recipe: Recipe }): ReactElement {
  const t = useText();
  const { language } = useAtomValue(placeAtom);
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      <Fact icon="clock">{describeDuration(t, recipe.totalMinutes)}</Fact>
      {recipe.difficulty && <Fact icon="gauge">{t(`difficulty.${recipe.difficulty}`)}</Fact>}
      {recipe.language !== language && (
        <Fact icon="languages">{LANGUAGE_NAMES[recipe.language]}</Fact>
      )}
      {recipe.sourceRef?.startsWith(MODEL_SOURCE) && (
        <Fact icon="sparkles">{t("recipe.machineGenerated")}</Fact>
      )}
    </View>
  );
}
