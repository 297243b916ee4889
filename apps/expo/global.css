/* biome-ignore-all lint/suspicious/noUnknownAtRules: Tailwind 3 directives */
@tailwind base;
@tailwind components;
@tailwind utilities;
