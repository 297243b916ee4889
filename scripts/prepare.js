// An install from a git URL runs `prepare` and no other hook, but so does every `npm install` in a
// checkout. Only the first is started from outside this folder, and only it needs the build.
import { spawnSync } from "node:child_process";
import { realpathSync } from "node:fs";
import { sep } from "node:path";

const startedIn = realpathSync(process.env.INIT_CWD ?? ".") + sep;
const isDependency =
  process.env.npm_command !== "pack" && !startedIn.startsWith(process.cwd() + sep);
if (isDependency) {
  const build = spawnSync("npm run build --global=false", { shell: true, stdio: "inherit" });
  process.exitCode = build.status ?? 1;
}
