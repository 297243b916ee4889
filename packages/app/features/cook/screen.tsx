import { Button, Screen, ScreenBody, ScreenTitle, Segmented } from "@finder/ui";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { canGenerateAtom, modeAtom, submitFormAtom } from "../../atoms/cook-form";
import { cookOptionsAtom } from "../../atoms/search-options";
import { openResults } from "../../components/navigation";
import { Covered, useText } from "../../translations/use-text";
import { OptionsCard } from "../options/options-card";
import { CountryControl, LanguageControl } from "../place/place-controls";
import { OfflineNotice } from "../search/offline-notice";
import { useSearch } from "../search/use-search";
import { DishField } from "./dish-field";
import { IngredientField } from "./ingredient-field";
import { PantryChips } from "./pantry-chips";

const MODES = ["ingredients", "dish"] as const;

// The parts with text stand apart, so that a key or a new language redraws them and not the frame.
function Title(): ReactElement {
  return <ScreenTitle title={useText()("cook.title")} />;
}

function ModeSwitch(): ReactElement {
  const t = useText();
  const [mode, setMode] = useAtom(modeAtom);
  return (
    <Segmented
      label={t("cook.mode")}
      options={MODES.map((value) => ({ value, label: t(`cook.modes.${value}`) }))}
      value={mode}
      onChange={setMode}
    />
  );
}

function GenerateButton({ onPress }: { onPress: () => void }): ReactElement {
  const t = useText();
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
  const mode = useAtomValue(modeAtom);
  const submitForm = useSetAtom(submitFormAtom);
  const { start, refusedOffline } = useSearch(openResults);

  const generate = (): void => {
    const query = submitForm();
    if (!query) return;
    Keyboard.dismiss();
    void start(query);
  };

  const footer = (
    <Covered>
      {refusedOffline && <OfflineNotice />}
      <GenerateButton onPress={generate} />
    </Covered>
  );

  return (
    <Screen inTabs footer={footer}>
      <ScreenBody>
        <View className="-mb-3">
          <Title />
          <View className="-mx-2 -mt-1 flex-row flex-wrap">
            <LanguageControl look="chip" />
            <CountryControl look="chip" />
          </View>
        </View>
        <ModeSwitch />
        {mode === "dish" ? (
          <DishField onSubmit={generate} />
        ) : (
          <View className="gap-3">
            <IngredientField />
            <PantryChips />
          </View>
        )}
        <Covered>
          <OptionsCard atom={cookOptionsAtom} />
        </Covered>
      </ScreenBody>
    </Screen>
  );
}
