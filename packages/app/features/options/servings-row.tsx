import { MAX_SERVINGS, MIN_SERVINGS } from "@finder/core";
import { Row, Stepper } from "@finder/ui";
import type { ReactElement } from "react";
import { useText } from "../../translations/use-text";

type ServingsRowProps = { value: number; onChange: (servings: number) => void };

export function ServingsRow({ value, onChange }: ServingsRowProps): ReactElement {
  const t = useText();
  return (
    <Row icon="users" label={t("options.servings")}>
      <Stepper
        value={value}
        min={MIN_SERVINGS}
        max={MAX_SERVINGS}
        lessLabel={t("options.fewer")}
        moreLabel={t("options.more")}
        onChange={onChange}
      />
    </Row>
  );
}
