import { createContext, use, type ReactElement, type Ref } from "react";
import {
  Text as NativeText,
  type HostInstance,
  type TextProps as NativeTextProps,
} from "react-native";

import { useWording } from "@/lib/i18n/useWording";
import type { Language } from "@/lib/rules/records";
import type { ColorName } from "@/theme/colors";
import { MAX_TEXT_SCALE, TYPE_STYLES, type TextVariant } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { Announcement } from "./Announcement";

type TextProps = NativeTextProps & {
  ref?: Ref<HostInstance>;
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** For text that is not in the app's language. Sacred text is always Arabic. */
  language?: Language;
  /** For text in a cell of fixed width, such as a calendar's. */
  maxScale?: number;
};

/** Lowered around what is pinned beside or over content, and would leave it no room. */
export const MaxScaleContext = createContext(MAX_TEXT_SCALE);

export function Text({
  variant = "body",
  color = "ink",
  centered,
  language,
  maxScale,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const wording = useWording();
  const lang = language ?? (variant === "sacred" ? "ar" : wording.language);
  const type = TYPE_STYLES[variant];
  const limit = Math.min(maxScale ?? Infinity, type.maxScale ?? Infinity, use(MaxScaleContext));
  const scale = Math.min(fontScale, limit);
  const direction = lang === "ar" ? "rtl" : "ltr";

  const text = (
    <NativeText
      maxFontSizeMultiplier={limit / scale}
      {...(lang !== wording.language && { lang, accessibilityLanguage: lang })}
      {...rest}
      style={[
        {
          color: colors[color],
          direction,
          fontFamily: type.font,
          fontSize: type.size * scale,
          lineHeight: (lang === "ar" ? type.arabicLine : type.line) * scale,
          textAlign: centered ? "center" : "start",
          writingDirection: direction,
          flexShrink: 1,
          minWidth: 0,
          maxWidth: "100%",
          // Android then draws a vowel mark that rises above the first line.
          overflow: "visible",
        },
        style,
      ]}
    />
  );
  const live = rest.role === "alert" || rest["aria-live"];
  if (!live || typeof rest.children !== "string") return text;
  return (
    <>
      {text}
      <Announcement text={rest.children} />
    </>
  );
}
