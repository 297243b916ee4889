import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import { buildSync } from "esbuild";
import writeFileAtomic from "write-file-atomic";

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
  mkdirSync(dirname(outfile), { recursive: true });
  // A server that starts meanwhile never reads half a file.
  writeFileAtomic.sync(outfile, outputFiles[0]?.text ?? "", { mode: 0o755 });
}
