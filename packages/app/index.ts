import "./platform/configure-zod";

export { CookScreen } from "./features/cook/screen";
export { CrashScreen } from "./features/fallback/crash-screen";
export { NotFoundScreen } from "./features/fallback/not-found-screen";
export { FavoritesScreen } from "./features/favorites/screen";
export { HistoryScreen } from "./features/history/screen";
export { MainTabs } from "./features/navigation/main-tabs";
export { RootStack } from "./features/navigation/root-stack";
export { OnboardingScreen } from "./features/onboarding/screen";
export { RecipeScreen } from "./features/recipe/screen";
export { ResultsScreen } from "./features/results/screen";
export { SettingsScreen } from "./features/settings/screen";
export { Provider } from "./provider/provider";
