import { Screen, ScreenTitle } from "@finder/ui";
import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { libraryAtom, useShelf } from "../../atoms/library";
import { ConfirmButton } from "../../components/confirm-button";
import { LIST_PROPS } from "../../components/list-props";
import { NothingHere } from "../../components/nothing-here";
import { useText } from "../../translations/use-text";
import { HistoryRow } from "./history-row";

export function HistoryScreen(): ReactElement {
  const t = useText();
  const library = useAtomValue(libraryAtom);
  const requests = useShelf((shelf) => shelf.requests);

  const clearAll = (
    <ConfirmButton
      variant="ghost"
      className="-mx-3"
      label={t("history.clear")}
      dialog={{
        title: t("history.clearTitle"),
        body: t("history.clearBody"),
        confirmLabel: t("history.clear"),
        onConfirm: () => library.removeRequests(requests.map(({ id }) => id)),
      }}
    />
  );

  return (
    <Screen inTabs>
      <View className="px-4 pt-4 pb-3">
        <ScreenTitle title={t("tabs.history")} action={requests.length > 0 && clearAll} />
      </View>
      {requests.length === 0 ? (
        <NothingHere icon="history" title={t("history.empty")} />
      ) : (
        <FlashList
          {...LIST_PROPS}
          data={requests}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <HistoryRow request={item} />}
        />
      )}
    </Screen>
  );
}
