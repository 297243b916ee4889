import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import { FONTS, PALETTES } from "./tokens";

const variables = (palette: Record<string, string>): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, hsl]) => [`--${name}`, hsl]));

const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 11, 12, 14, 16, 20];

export const tailwindPreset: Partial<Config> = {
  // `font-medium` picks a family here; a weight on top of it would be synthesized.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: FONTS,
    // In pixels, so that a browser's larger text leaves the layout alone, as a phone's does.
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    extend: {
      colors: {
        ...Object.fromEntries(
          Object.keys(PALETTES.light).map((name) => [name, `hsl(var(--${name}))`]),
        ),
        // Tailwind's reset paints empty fields in this grey, which is too faint.
        gray: { 400: "hsl(var(--muted-foreground))" },
      },
      borderRadius: { md: "6px", lg: "8px" },
      maxWidth: { column: "640px", dialog: "400px" },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": variables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(PALETTES.dark) },
      }),
    ),
  ],
};
