import { tailwindPreset } from "@finder/ui/tailwind-preset";
import type { Config } from "tailwindcss";

export default {
  content: [
    "../../packages/app/{components,features,provider}/**/*.tsx",
    "../../packages/ui/src/**/*.tsx",
  ],
  presets: [require("nativewind/preset"), tailwindPreset],
} satisfies Config;
