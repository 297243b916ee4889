import { Screen } from "@finder/ui";
import type { ReactElement } from "react";
import { NothingHere } from "../../components/nothing-here";
import { useText } from "../../translations/use-text";

/** For an unknown address, and for a search or recipe that is no longer stored. */
export function NotFoundScreen(): ReactElement {
  const t = useText();
  return (
    <Screen>
      <NothingHere
        icon="search"
        title={t("fallback.missingTitle")}
        body={t("fallback.missingBody")}
      />
    </Screen>
  );
}
