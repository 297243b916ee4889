import { Button, Card, Icon, Screen, ScreenBody, ScreenTitle, Text } from "@finder/ui";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { changePreferencesAtom } from "../../atoms/preferences";
import { useText } from "../../translations/use-text";
import { LanguagePicker } from "../place/language-picker";
import { CountryControl } from "../place/place-controls";

export function OnboardingScreen(): ReactElement {
  const t = useText();
  const changePreferences = useSetAtom(changePreferencesAtom);
  const finish = (): void => changePreferences({ onboarded: true });
  return (
    <Screen footer={<Button label={t("onboarding.continue")} onPress={finish} />}>
      <ScreenBody>
        <View className="gap-3 pt-6">
          <View className="h-14 w-14 items-center justify-center rounded-2xl bg-primary">
            <Icon name="cooking-pot" color="primary-foreground" size={30} />
          </View>
          <ScreenTitle title={t("onboarding.title")} />
        </View>
        <LanguagePicker />
        <View className="gap-2">
          <Card>
            <CountryControl look="row" />
          </Card>
          <Text variant="caption">{t("onboarding.body")}</Text>
        </View>
      </ScreenBody>
    </Screen>
  );
}
