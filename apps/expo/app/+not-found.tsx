export { NotFoundScreen as default } from "@finder/app";
