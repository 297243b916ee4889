export { FavoritesScreen as default } from "@finder/app";
