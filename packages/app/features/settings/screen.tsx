import {
  Card,
  hideToast,
  RowGroup,
  Screen,
  ScreenBody,
  ScreenTitle,
  Section,
  SwitchRow,
} from "@finder/ui";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { deleteAllDataAtom } from "../../atoms/delete-all-data";
import { changePreferencesAtom, preferencesAtom } from "../../atoms/preferences";
import { defaultOptionsAtom } from "../../atoms/search-options";
import { ConfirmButton } from "../../components/confirm-button";
import { useText } from "../../translations/use-text";
import { OptionsCard } from "../options/options-card";
import { CountryControl, LanguageControl } from "../place/place-controls";

export function SettingsScreen(): ReactElement {
  const t = useText();
  const { analyticsEnabled } = useAtomValue(preferencesAtom);
  const changePreferences = useSetAtom(changePreferencesAtom);
  const deleteAllData = useSetAtom(deleteAllDataAtom);
  const deleteEverything = (): void => {
    // An Undo still on screen would bring a favorite back.
    hideToast();
    deleteAllData();
  };

  return (
    <Screen inTabs>
      <ScreenBody>
        <ScreenTitle title={t("tabs.settings")} />
        <Section title={t("place.title")}>
          <RowGroup>
            <LanguageControl look="row" />
            <CountryControl look="row" />
          </RowGroup>
        </Section>
        <Section title={t("settings.defaults")}>
          <OptionsCard atom={defaultOptionsAtom} />
        </Section>
        <Section title={t("settings.privacy")}>
          <Card>
            <SwitchRow
              label={t("settings.analytics")}
              hint={t("settings.analyticsHint")}
              checked={analyticsEnabled}
              onChange={(on) => changePreferences({ analyticsEnabled: on })}
            />
          </Card>
          <ConfirmButton
            variant="outline"
            icon="trash"
            label={t("settings.delete")}
            dialog={{
              title: t("settings.deleteTitle"),
              body: t("settings.deleteBody"),
              confirmLabel: t("settings.deleteConfirm"),
              onConfirm: deleteEverything,
            }}
          />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
