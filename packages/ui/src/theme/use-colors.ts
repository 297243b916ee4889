import { useColorScheme } from "react-native";
import { type ColorName, PALETTES } from "./tokens";

type Colors = Record<ColorName, string>;

const toColors = (palette: Colors): Colors =>
  Object.fromEntries(Object.entries(palette).map(([name, hsl]) => [name, `hsl(${hsl})`])) as Colors;

const LIGHT = toColors(PALETTES.light);
const DARK = toColors(PALETTES.dark);

/** The theme's colours as values, for what takes no class name: icons, animated views, navigators. */
export const useColors = (): Colors => (useColorScheme() === "dark" ? DARK : LIGHT);
