import { fold } from "@finder/core";
import { Button, EmptyState, Screen, ScreenTitle, TextField } from "@finder/ui";
import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { libraryAtom, useShelf } from "../../atoms/library";
import { LIST_PROPS } from "../../components/list-props";
import { NothingHere } from "../../components/nothing-here";
import { useText } from "../../translations/use-text";
import { FavoriteRow } from "./favorite-row";

export function FavoritesScreen(): ReactElement {
  const t = useText();
  const library = useAtomValue(libraryAtom);
  const favorites = useShelf((shelf) => shelf.favorites);
  const [filter, setFilter] = useState("");
  // The first filter reads every saved recipe, which must not hold up the typing.
  const wanted = fold(useDeferredValue(filter));
  const ids = useMemo(
    () =>
      favorites
        .map(({ recipeId }) => recipeId)
        .filter((id) => !wanted || fold(library.recipe(id)?.title ?? "").includes(wanted)),
    [favorites, wanted, library],
  );

  return (
    <Screen inTabs>
      <View className="gap-2 px-4 pt-4 pb-3">
        <ScreenTitle title={t("tabs.favorites")} />
        {favorites.length > 0 && (
          <TextField
            icon="search"
            label={t("favorites.filter")}
            placeholder={t("common.search")}
            autoCorrect={false}
            value={filter}
            onChangeText={setFilter}
          />
        )}
      </View>
      {favorites.length === 0 ? (
        <NothingHere icon="heart" title={t("favorites.empty")} body={t("favorites.emptyBody")} />
      ) : (
        <FlashList
          {...LIST_PROPS}
          data={ids}
          keyExtractor={(id) => id}
          renderItem={({ item }) => <FavoriteRow recipeId={item} />}
          ListEmptyComponent={
            <EmptyState icon="search" title={t("favorites.noMatch")}>
              <Button
                variant="outline"
                label={t("favorites.showAll")}
                onPress={() => setFilter("")}
              />
            </EmptyState>
          }
        />
      )}
    </Screen>
  );
}
