export { HistoryScreen as default } from "@finder/app";
