import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from "react-native";

import { requiredContext } from "@/lib/required-context";

import { PALETTES, type Colors } from "./colors";

export type Theme = {
  scheme: keyof typeof PALETTES;
  colors: Colors;
  /** The app's own text size. The system applies its own on top. */
  fontScale: number;
  /** Both sizes together. */
  textScale: number;
  width: number;
  /** Text is so large for this width that two columns of it will not fit. */
  cramped: boolean;
};

export const [ThemeContext, useTheme] = requiredContext<Theme>("Theme");

/** Builds a style sheet for each palette, and returns the hook that picks the current one. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
