import { Appear, Button, Screen, ScreenBody, ScreenTitle, Status, Text } from "@finder/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { libraryAtom, useShelf } from "../../atoms/library";
import { queryForMore } from "../../atoms/search";
import { TopBar } from "../../components/top-bar";
import { describeOptions } from "../../translations/describe";
import { useText } from "../../translations/use-text";
import { NotFoundScreen } from "../fallback/not-found-screen";
import { CountryControl, LanguageControl } from "../place/place-controls";
import { OfflineNotice } from "../search/offline-notice";
import { useSearch } from "../search/use-search";
import { ErrorCard } from "./error-card";
import { LoadingCards } from "./loading-cards";
import { PlaceOffer } from "./place-offer";
import { ResultCard } from "./result-card";
import { UnusedNote } from "./unused-note";

// One element, so that React skips it when the answer arrives.
const TOP_BAR = (
  <TopBar>
    <LanguageControl look="chip" />
    <CountryControl look="chip" />
  </TopBar>
);

export function ResultsScreen({ requestId }: { requestId: string }): ReactElement {
  const t = useText();
  const library = useAtomValue(libraryAtom);
  const request = useShelf(({ requests }) => requests.find(({ id }) => id === requestId));
  // A new search takes this one's place, so that Back leads to where the cook came from.
  const { start, refusedOffline } = useSearch((id) => router.setParams({ id }));
  if (!request) return <NotFoundScreen />;

  const { status, mode, dishName, ingredients } = request;
  const recipes = request.resultIds.flatMap((id) => library.recipe(id) ?? []);
  const subject = dishName ?? t("counts.ingredients", { count: ingredients.length });
  const progress =
    status === "pending" ? t("results.loading") : t("counts.recipes", { count: recipes.length });

  const footer = (refusedOffline || status === "done") && (
    <>
      {refusedOffline && <OfflineNotice />}
      {status === "done" && (
        <Button
          variant="outline"
          icon="refresh-cw"
          label={t("results.tryAgain")}
          onPress={() => start(queryForMore(request, recipes))}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      {TOP_BAR}
      <ScreenBody key={request.id}>
        <View className="-mt-3">
          <ScreenTitle title={t(status === "failed" ? "results.failedTitle" : "results.title")} />
          <Text className="text-muted-foreground">{`${subject} · ${describeOptions(t, request)}`}</Text>
        </View>
        <View className="gap-3">
          {status !== "pending" && (
            <PlaceOffer searched={request} onAccept={() => start({ ...request, exclude: [] })} />
          )}
          {status === "failed" ? (
            <ErrorCard request={request} onSearch={start} />
          ) : (
            <Status variant="caption" text={progress} />
          )}
          {status === "pending" && <LoadingCards />}
          {recipes.map((recipe, position) => (
            <Appear key={recipe.id} position={position}>
              <ResultCard recipe={recipe} fromPantry={mode === "ingredients"} />
            </Appear>
          ))}
          <UnusedNote pantry={request.pantry} recipes={recipes} />
        </View>
      </ScreenBody>
    </Screen>
  );
}
