// What each workspace may import of ours, besides itself.
const MAY_IMPORT = {
  "apps/expo": ["app", "ui"],
  "packages/app": ["ui", "core"],
  "packages/ui": [],
  "packages/api": ["cookbook", "engine", "core"],
  "packages/cookbook": ["engine", "core"],
  "packages/engine": ["core"],
  "packages/core": [],
};

/** @type {import("dependency-cruiser").IConfiguration} */
export default {
  forbidden: [
    ...Object.entries(MAY_IMPORT).map(([workspace, allowed]) => ({
      name: `imports-of-${workspace.split("/")[1]}`,
      severity: "error",
      from: { path: `^${workspace}/` },
      to: {
        path: "^(apps|packages)/",
        pathNot: [`^${workspace}/`, ...allowed.map((name) => `^packages/${name}/`)],
      },
    })),
    {
      name: "no-node-in-portable-code",
      comment: "These run on phones, or are pure and get their data passed in.",
      severity: "error",
      from: { path: "^packages/(app|ui|core|engine)/", pathNot: "/test/|\\.test\\.|\\.config\\." },
      to: { dependencyTypes: ["core"] },
    },
    {
      name: "no-unresolved-workspace",
      comment: "An import that does not resolve would escape the rules above.",
      severity: "error",
      from: {},
      to: { couldNotResolve: true, path: "^@finder/" },
    },
    {
      name: "no-cycles",
      severity: "error",
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^apps/expo/(dist|ios|android|\\.expo)/" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default"],
    },
  },
};
