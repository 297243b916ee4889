export { MainTabs as default } from "@finder/app";
