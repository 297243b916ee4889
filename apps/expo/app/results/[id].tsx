import { ResultsScreen } from "@finder/app";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function ResultsRoute(): ReactElement {
  return <ResultsScreen requestId={useLocalSearchParams<{ id: string }>().id} />;
}
