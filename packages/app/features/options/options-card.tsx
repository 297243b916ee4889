import { RowGroup } from "@finder/ui";
import { useAtom, type WritableAtom } from "jotai";
import type { ReactElement } from "react";
import type { SearchOptions } from "../../atoms/search-options";
import { DietRow } from "./diet-row";
import { ServingsRow } from "./servings-row";
import { TimeRow } from "./time-row";

type OptionsCardProps = { atom: WritableAtom<SearchOptions, [Partial<SearchOptions>], void> };

/** Servings, diet and time: one search's on Cook, and the defaults in Settings. */
export function OptionsCard({ atom }: OptionsCardProps): ReactElement {
  const [options, change] = useAtom(atom);
  return (
    <RowGroup>
      <ServingsRow value={options.servings} onChange={(servings) => change({ servings })} />
      <DietRow value={options.diet} onChange={(diet) => change({ diet })} />
      <TimeRow value={options.maxMinutes} onChange={(maxMinutes) => change({ maxMinutes })} />
    </RowGroup>
  );
}
