import type { PantryEntry, Recipe } from "@finder/core";
import { lexicon } from "@finder/core/bundled";
import { Fact } from "@finder/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useText } from "../../translations/use-text";
import { UNUSED_REASONS, unusedEntries } from "./unused-entries";

const ICONS = { unknown: "circle-alert", diet: "leaf", spare: "info" } as const;

type UnusedNoteProps = { pantry: PantryEntry[]; recipes: Recipe[] };

export function UnusedNote({ pantry, recipes }: UnusedNoteProps): ReactElement | null {
  const t = useText();
  const unused = unusedEntries(lexicon, pantry, recipes);
  const reasons = UNUSED_REASONS.filter((reason) => unused[reason].length > 0);
  if (reasons.length === 0) return null;
  return (
    <View className="gap-2 rounded-lg bg-secondary p-3">
      {reasons.map((reason) => (
        <Fact key={reason} icon={ICONS[reason]}>
          {t(`results.unused.${reason}`, { names: unused[reason].join(", ") })}
        </Fact>
      ))}
    </View>
  );
}
