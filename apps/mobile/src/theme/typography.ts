import { Amiri_400Regular } from "@expo-google-fonts/amiri/400Regular";
import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_500Medium } from "@expo-google-fonts/ibm-plex-sans-arabic/500Medium";
import { IBMPlexSansArabic_700Bold } from "@expo-google-fonts/ibm-plex-sans-arabic/700Bold";

export const FONTS = {
  Amiri: Amiri_400Regular,
  PlexRegular: IBMPlexSansArabic_400Regular,
  PlexMedium: IBMPlexSansArabic_500Medium,
  PlexBold: IBMPlexSansArabic_700Bold,
};

/** How far text grows, with the app's and the system's text size multiplied together. */
export const MAX_TEXT_SCALE = 2;

type TypeStyle = {
  font: keyof typeof FONTS;
  size: number;
  line: number;
  arabicLine: number;
  maxScale?: number;
};

const styles = {
  // What is large already grows less, as it does in both systems.
  tally: { font: "PlexBold", size: 60, line: 72, arabicLine: 88, maxScale: 1 },
  hero: { font: "PlexBold", size: 34, line: 42, arabicLine: 50, maxScale: 1.5 },
  title: { font: "PlexBold", size: 30, line: 38, arabicLine: 48, maxScale: 1.3 },
  figure: { font: "PlexBold", size: 24, line: 30, arabicLine: 36, maxScale: 1.6 },
  headline: { font: "PlexBold", size: 19, line: 26, arabicLine: 32, maxScale: 1.7 },
  heading: { font: "PlexBold", size: 16, line: 22, arabicLine: 26 },
  strong: { font: "PlexMedium", size: 16, line: 22, arabicLine: 26 },
  body: { font: "PlexRegular", size: 16, line: 24, arabicLine: 28 },
  action: { font: "PlexMedium", size: 15, line: 20, arabicLine: 24 },
  note: { font: "PlexRegular", size: 14, line: 20, arabicLine: 23 },
  label: { font: "PlexMedium", size: 13, line: 18, arabicLine: 21 },
  caption: { font: "PlexRegular", size: 12, line: 17, arabicLine: 19 },
  // A phone cuts off what leaves the first or last line, and stacked vowel marks need this much.
  sacred: { font: "Amiri", size: 22, line: 53, arabicLine: 53 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof styles;
export const TYPE_STYLES: Record<TextVariant, TypeStyle> = styles;
