import { Card, Text, Touchable } from "@finder/ui";
import type { ReactElement } from "react";
import { useText } from "../../translations/use-text";

export const MAX_SUGGESTIONS = 4;

type SuggestionsProps = { names: string[]; onPick: (name: string) => void };

/** Drawn at every key, so its rows are plain and keep their place while their names change. */
export function Suggestions({ names, onPick }: SuggestionsProps): ReactElement | null {
  const t = useText();
  if (names.length === 0) return null;
  return (
    <Card role="group" aria-label={t("cook.suggestions")}>
      {names.map((name, position) => (
        <Touchable
          key={position}
          className="justify-center px-3 py-2 active:bg-secondary"
          onPress={() => onPick(name)}
        >
          <Text>{name}</Text>
        </Touchable>
      ))}
    </Card>
  );
}
