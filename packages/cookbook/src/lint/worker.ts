// Lints the recipe files that it is sent, and answers with their problems.
import { compile } from "../compile/compile";
import { lintRecipes } from "./lint";

process.once("message", (files: string[]) => {
  process.send?.(lintRecipes(compile(files)), () => process.disconnect());
});
