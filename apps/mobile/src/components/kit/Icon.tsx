import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useWording } from "@/lib/i18n/useWording";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";

export const ICON_FONT = Ionicons.font;
export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons that point along the line of reading. */
const DIRECTIONAL = /^(chevron|arrow)-(back|forward|undo)/;

/** An icon grows by this share of what text does. */
const GROWTH = 0.25;

type IconProps = { name: IconName; color?: ColorName; size?: number };

export function Icon({ name, color = "brand", size = 22 }: IconProps): ReactElement {
  const { colors, textScale } = useTheme();
  const { rightToLeft } = useWording();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={Math.round(size * (1 + GROWTH * (textScale - 1)))}
      color={colors[color]}
      style={rightToLeft && DIRECTIONAL.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
