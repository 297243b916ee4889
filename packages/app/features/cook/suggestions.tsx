import { Card, Text } from "@finder/ui";
import type { ReactElement } from "react";
import { useText } from "../../translations/use-text";

export const MAX_SUGGESTIONS = 4;

type SuggestionsProps = { names: string[]; onPick: (name: string) => void };

/** Drawn at every key, so its rows are bare text and keep their place while their names change. */
export function Suggestions({ names, onPick }: SuggestionsProps): ReactElement | null {
  const t = useText();
  if (names.length === 0) return null;
  return (
    <Card role="group" aria-label={t("cook.suggestions")}>
      {names.map((name, position) => (
        <Text
          key={position}
          role="button"
          suppressHighlighting
          className="min-h-11 px-3 py-2.5 text-left active:bg-secondary"
          onPress={() => onPick(name)}
        >
          {name}
        </Text>
      ))}
    </Card>
  );
}
