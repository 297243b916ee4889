import { Icon, type IconName, RowGroup, Text, Touchable } from "@finder/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export const MAX_SUGGESTIONS = 4;

type SuggestionsProps = { names: string[]; icon: IconName; onPick: (name: string) => void };

export function Suggestions({ names, icon, onPick }: SuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  if (names.length === 0) return null;
  return (
    <RowGroup role="group" aria-label={t("cook.suggestions")}>
      {names.map((name) => (
        <Touchable
          key={name}
          className="flex-row items-center gap-3 px-3 py-2 active:bg-secondary"
          onPress={() => onPick(name)}
        >
          <Icon name={icon} color="primary" size={16} />
          <Text>{name}</Text>
        </Touchable>
      ))}
    </RowGroup>
  );
}
