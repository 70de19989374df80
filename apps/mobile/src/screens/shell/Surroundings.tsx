import { LocaleProvider } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useColorScheme, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { Directed } from "@/components/kit/Stack";
import { OverlayHost } from "@/components/overlays/OverlayHost";
import { ServicesContext } from "@/lib/device/useServices";
import { WordingContext } from "@/lib/i18n/useWording";
import { createWording } from "@/lib/i18n/wording";
import { reckoningOf } from "@/lib/rules/calendar/hijri";
import { useLedger, useRuntime } from "@/lib/store/hooks";
import { PALETTES } from "@/theme/colors";
import { MAX_TEXT_SCALE } from "@/theme/typography";
import { ThemeContext, type Theme } from "@/theme/useTheme";

import { TapShield } from "./TapShield";

const TWO_COLUMN_WIDTH = 270;

/** What every screen stands in: the language, its direction, the theme and the overlays. */
export function Surroundings({ children }: { children: ReactNode }): ReactElement {
  const { services } = useRuntime();
  const { language, digits, theme: choice, fontScale } = useLedger(({ settings }) => settings);
  const reckoning = useLedger(reckoningOf);
  const wording = useMemo(
    () => createWording({ language, digits }, reckoning),
    [language, digits, reckoning],
  );
  const { rightToLeft } = wording;

  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? systemScheme : choice;
  const display = useWindowDimensions();
  const [width, setWidth] = useState(Math.round(display.width));
  const textScale = Math.min(MAX_TEXT_SCALE, fontScale * display.fontScale);
  const cramped = width / textScale < TWO_COLUMN_WIDTH;
  const theme = useMemo(
    (): Theme => ({ scheme, colors: PALETTES[scheme], fontScale, textScale, width, cramped }),
    [scheme, fontScale, textScale, width, cramped],
  );
  const backgroundColor = theme.colors.canvas;

  useEffect(
    () => services.system.applyTheme(choice, backgroundColor),
    [services, choice, backgroundColor],
  );
  useEffect(() => services.system.applyDirection(rightToLeft), [services, rightToLeft]);
  useEffect(() => void hideAsync(), []);

  return (
    <ServicesContext value={services}>
      <WordingContext value={wording}>
        <ThemeContext value={theme}>
          <LocaleProvider direction={rightToLeft ? "rtl" : "ltr"}>
            <GestureHandlerRootView>
              <Directed
                rightToLeft={rightToLeft}
                onLayout={({ nativeEvent }) => setWidth(Math.round(nativeEvent.layout.width))}
                style={[styles.root, { backgroundColor }]}
              >
                <StatusBar style={scheme === "dark" ? "light" : "dark"} />
                <OverlayHost>{children}</OverlayHost>
                <TapShield />
              </Directed>
            </GestureHandlerRootView>
          </LocaleProvider>
        </ThemeContext>
      </WordingContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: "hidden" } });
