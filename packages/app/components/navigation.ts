import { router } from "expo-router";

/** To the Cook tab, from any screen. */
export function openCook(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/");
}

/** A page that was opened by its address has nothing to go back to. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace("/"));

// `navigate` and not `push`, so that a double tap opens one screen.
export const openRecipe = (id: string): void => router.navigate(`/recipe/${id}`);

export const openResults = (id: string): void => router.navigate(`/results/${id}`);
