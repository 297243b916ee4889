export { SettingsScreen as default } from "@finder/app";
