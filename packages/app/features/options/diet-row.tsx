import { capitalize, DIETS, type DietFlags, effectiveDiet } from "@finder/core";
import { RowGroup, SelectRow, SwitchRow } from "@finder/ui";
import type { ReactElement } from "react";
import { PickerSheet } from "../../components/picker-sheet";
import { describeDiet } from "../../translations/describe";
import { useText } from "../../translations/use-text";

type DietRowProps = { value: DietFlags; onChange: (diet: DietFlags) => void };

export function DietRow({ value, onChange }: DietRowProps): ReactElement {
  const t = useText();
  const label = t("options.diet");
  const summary = capitalize(describeDiet(t, value)) || t("options.noDiet");
  return (
    <PickerSheet
      title={label}
      trigger={(open) => <SelectRow icon="leaf" label={label} value={summary} onPress={open} />}
    >
      {() => (
        <RowGroup className="mx-4">
          {DIETS.map((name) => {
            const locked = name === "vegetarian" && value.vegan;
            return (
              <SwitchRow
                key={name}
                label={capitalize(t(`diets.${name}`))}
                hint={locked ? t("options.lockedByVegan") : undefined}
                checked={effectiveDiet(value)[name]}
                locked={locked}
                onChange={(on) => onChange({ ...value, [name]: on })}
              />
            );
          })}
        </RowGroup>
      )}
    </PickerSheet>
  );
}
