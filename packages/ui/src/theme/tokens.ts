const light = {
  background: "0 0% 100%",
  foreground: "334 55% 1%",
  card: "0 0% 100%",
  primary: "192 70% 33%",
  "primary-foreground": "0 0% 100%",
  secondary: "200 14% 93%",
  "muted-foreground": "334 9% 37%",
  accent: "192 60% 93%",
  "accent-foreground": "192 75% 24%",
  destructive: "32 100% 32%",
  "destructive-foreground": "0 0% 100%",
  border: "200 10% 88%",
  input: "334 5% 59%",
  ring: "199 64% 50%",
};

export type ColorName = keyof typeof light;

const dark: Record<ColorName, string> = {
  background: "218 9% 17%",
  foreground: "334 34% 98%",
  card: "210 9% 13%",
  primary: "192 70% 44%",
  "primary-foreground": "210 9% 13%",
  secondary: "214 5% 27%",
  "muted-foreground": "334 0% 70%",
  accent: "192 45% 21%",
  "accent-foreground": "192 65% 78%",
  destructive: "32 100% 49%",
  "destructive-foreground": "210 9% 13%",
  border: "214 5% 27%",
  input: "214 5% 46%",
  ring: "199 64% 73%",
};

/** Hue, saturation and lightness by role. Class names and `useColors` both come from here. */
export const PALETTES = { light, dark };

/** A phone needs one font family for each weight. */
export const FONTS = {
  normal: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
} as const;
