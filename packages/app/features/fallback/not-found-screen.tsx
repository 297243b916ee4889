import { Screen } from "@finder/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NothingHere } from "../../components/nothing-here";

/** For an unknown address, and for a search or recipe that is no longer stored. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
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
