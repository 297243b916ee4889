import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { buildSync } from "esbuild";

/** One executable file that needs only the SQLite addon. It starts and runs faster than tsx. */
export function bundle(entry: string, outfile: string): void {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    bundle: true,
    platform: "node",
    target: "node20.19",
    format: "esm",
    external: ["better-sqlite3"],
    // For the CommonJS libraries inside, which require Node's own modules.
    banner: {
      js: 'const require = process.getBuiltinModule("module").createRequire(import.meta.url);',
    },
    write: false,
  });
  // Renamed into place, so that a server starting meanwhile never reads half a file.
  const draft = `${outfile}.${process.pid}`;
  mkdirSync(dirname(outfile), { recursive: true });
  writeFileSync(draft, outputFiles[0]?.contents ?? "", { mode: 0o755 });
  renameSync(draft, outfile);
}
