import { Button, EmptyState, ScreenBody } from "@finder/ui";
import type { ComponentProps, ReactElement } from "react";
import { useText } from "../translations/use-text";
import { openCook } from "./navigation";

/** A screen with nothing to show, and the way to Cook. */
export function NothingHere(
  props: Omit<ComponentProps<typeof EmptyState>, "children">,
): ReactElement {
  const t = useText();
  return (
    <ScreenBody>
      <EmptyState {...props}>
        <Button label={t("common.toCook")} onPress={openCook} />
      </EmptyState>
    </ScreenBody>
  );
}
