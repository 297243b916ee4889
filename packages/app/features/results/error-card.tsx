import { DAILY_LIMIT, dietsFor, flagsFor, type SearchRequest } from "@finder/core";
import { lexicon } from "@finder/core/bundled";
import { Button, Card, Chip, ChipGroup, EmptyState, type IconName, Text } from "@finder/ui";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { fillFormAtom } from "../../atoms/cook-form";
import type { Query } from "../../atoms/search";
import { openCook } from "../../components/navigation";
import { describeDiet, failureOf } from "../../translations/describe";
import { useText } from "../../translations/use-text";

const ICONS: Record<ReturnType<typeof failureOf>, IconName> = {
  offline: "wifi-off",
  timeout: "clock",
  rate_limited: "clock",
  invalid_output: "circle-alert",
  server: "circle-alert",
  unknown_dish: "search",
  no_match: "carrot",
  diet: "leaf",
  time: "clock",
};

type ErrorCardProps = { request: SearchRequest; onSearch: (query: Query) => void };

export function ErrorCard({ request, onSearch }: ErrorCardProps): ReactElement {
  const t = useText();
  const fillForm = useSetAtom(fillFormAtom);
  const failure = failureOf(request);
  const body = t(`errors.${failure}.body`, {
    limit: DAILY_LIMIT,
    diets: describeDiet(
      t,
      flagsFor(dietsFor(lexicon, request.dishName ?? "", request.diet, request.language)),
    ),
    minutes: request.maxMinutes,
  });
  const searchDish = (dishName: string): void =>
    onSearch({ ...request, mode: "dish", dishName, ingredients: [], exclude: [] });
  const edit = (): void => {
    fillForm(request);
    openCook();
  };
  // Where the generator gave a reason, the same search would only fail again.
  const retry = { label: t("results.retry"), onPress: () => onSearch(request) };
  const change = { label: t("results.edit"), onPress: edit };
  const [main, other] = request.reason ? [change, retry] : [retry, change];

  return (
    <Card>
      <EmptyState failed icon={ICONS[failure]} title={t(`errors.${failure}.title`)} body={body}>
        {request.suggestions.length > 0 && (
          <View className="w-full gap-2">
            <Text variant="caption" className="text-center">
              {t("results.suggestions")}
            </Text>
            <ChipGroup className="justify-center">
              {request.suggestions.map((name) => (
                <Chip key={name} icon="book-open" label={name} onPress={() => searchDish(name)} />
              ))}
            </ChipGroup>
          </View>
        )}
        <View className="w-full gap-1">
          <Button {...main} />
          <Button variant="ghost" {...other} />
        </View>
      </EmptyState>
    </Card>
  );
}
