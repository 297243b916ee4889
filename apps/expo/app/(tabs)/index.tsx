export { CookScreen as default } from "@finder/app";
