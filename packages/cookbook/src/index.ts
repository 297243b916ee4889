export { buildIfStale } from "./build";
export { COOKBOOK_FILE } from "./paths";
