import { Button, Screen, ScreenBody, ScreenTitle, Segmented } from "@finder/ui";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { canGenerateAtom, modeAtom, submitFormAtom } from "../../atoms/cook-form";
import { cookOptionsAtom } from "../../atoms/search-options";
import { openResults } from "../../components/navigation";
import { OptionsCard } from "../options/options-card";
import { CountryControl, LanguageControl } from "../place/place-controls";
import { OfflineNotice } from "../search/offline-notice";
import { useSearch } from "../search/use-search";
import { DishField } from "./dish-field";
import { IngredientField } from "./ingredient-field";
import { PantryChips } from "./pantry-chips";

const MODES = ["ingredients", "dish"] as const;

// Apart from the screen, so that the first letter typed re-renders the button alone.
function GenerateButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const canGenerate = useAtomValue(canGenerateAtom);
  return (
    <Button
      icon="cooking-pot"
      label={t("cook.generate")}
      disabled={!canGenerate}
      onPress={onPress}
    />
  );
}

export function CookScreen(): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useAtom(modeAtom);
  const submitForm = useSetAtom(submitFormAtom);
  const { start, refusedOffline } = useSearch(openResults);

  const generate = (): void => {
    const query = submitForm();
    if (!query) return;
    Keyboard.dismiss();
    void start(query);
  };

  const footer = (
    <>
      {refusedOffline && <OfflineNotice />}
      <GenerateButton onPress={generate} />
    </>
  );

  return (
    <Screen inTabs footer={footer}>
      <ScreenBody>
        <View className="-mb-3">
          <ScreenTitle title={t("cook.title")} />
          <View className="-mx-2 -mt-1 flex-row flex-wrap">
            <LanguageControl look="chip" />
            <CountryControl look="chip" />
          </View>
        </View>
        <Segmented
          label={t("cook.mode")}
          options={MODES.map((value) => ({ value, label: t(`cook.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === "dish" ? (
          <DishField onSubmit={generate} />
        ) : (
          <View className="gap-3">
            <IngredientField />
            <PantryChips />
          </View>
        )}
        <OptionsCard atom={cookOptionsAtom} />
      </ScreenBody>
    </Screen>
  );
}
