import { TIME_LIMITS } from "@finder/core";
import { RadioRow, RowGroup, SelectRow } from "@finder/ui";
import type { ReactElement } from "react";
import { PickerSheet } from "../../components/picker-sheet";
import { describeDuration } from "../../translations/describe";
import { useText } from "../../translations/use-text";

type TimeRowProps = { value: number | null; onChange: (maxMinutes: number | null) => void };

export function TimeRow({ value, onChange }: TimeRowProps): ReactElement {
  const t = useText();
  const label = t("options.maxTime");
  const nameOf = (limit: number | null): string =>
    limit === null ? t("options.anyTime") : describeDuration(t, limit);
  return (
    <PickerSheet
      title={label}
      trigger={(open) => (
        <SelectRow icon="clock" label={label} value={nameOf(value)} onPress={open} />
      )}
    >
      {(close) => (
        <RowGroup role="radiogroup" aria-label={label} className="mx-4">
          {[null, ...TIME_LIMITS].map((limit) => (
            <RadioRow
              key={String(limit)}
              label={nameOf(limit)}
              checked={limit === value}
              onPress={() => {
                onChange(limit);
                close();
              }}
            />
          ))}
        </RowGroup>
      )}
    </PickerSheet>
  );
}
