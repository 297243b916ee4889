import type { SearchRequest } from "@finder/core";
import { Button, Fact, Icon, SwipeCard, Text } from "@finder/ui";
import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { fillFormAtom } from "../../atoms/cook-form";
import { libraryAtom } from "../../atoms/library";
import { placeAtom } from "../../atoms/preferences";
import { openCook, openResults } from "../../components/navigation";
import { describeDate, describeOptions, failureOf } from "../../translations/describe";
import { useText } from "../../translations/use-text";

type HistoryRowProps = { request: SearchRequest };

function Outcome({ request }: HistoryRowProps): ReactElement {
  const t = useText();
  if (request.status === "pending") return <Fact icon="clock">{t("results.loading")}</Fact>;
  if (request.status === "failed") {
    return (
      <Fact icon="circle-alert" tone="destructive">
        {t(`errors.${failureOf(request)}.title`)}
      </Fact>
    );
  }
  return (
    <Fact icon="circle-check">{t("counts.recipes", { count: request.resultIds.length })}</Fact>
  );
}

export const HistoryRow = memo(function HistoryRow({ request }: HistoryRowProps) {
  const t = useText();
  const library = useAtomValue(libraryAtom);
  const place = useAtomValue(placeAtom);
  const fillForm = useSetAtom(fillFormAtom);
  const query = request.dishName ?? request.ingredients.join(", ");
  const runAgain = (): void => {
    fillForm(request);
    openCook();
  };

  const footer = (
    <View className="flex-row flex-wrap items-center justify-between border-border border-t pr-1 pl-4">
      <Text variant="caption">{describeDate(request.createdAt, place)}</Text>
      <Button variant="ghost" small label={t("history.runAgain")} onPress={runAgain} />
    </View>
  );

  return (
    <SwipeCard
      itemId={request.id}
      deleteLabel={t("history.delete", { query })}
      onDelete={() => library.removeRequests([request.id])}
      onPress={() => openResults(request.id)}
      footer={footer}
    >
      <View className="flex-row gap-3">
        <View className="h-10 w-10 items-center justify-center rounded-lg bg-accent">
          <Icon name={request.mode === "dish" ? "book-open" : "carrot"} color="accent-foreground" />
        </View>
        <View className="flex-1 gap-0.5">
          <Text className="font-semibold" language={request.language}>
            {query}
          </Text>
          <Text variant="caption">{describeOptions(t, request)}</Text>
          <Outcome request={request} />
        </View>
      </View>
    </SwipeCard>
  );
});
