import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { ICON_FONT } from "@/components/kit/Icon";
import { useLedgerState } from "@/lib/store/hooks";
import { FONTS } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { NotificationTaps } from "./NotificationTaps";
import { SaveAlarm } from "./SaveAlarm";
import { Surroundings } from "./Surroundings";

const APP_ROUTES = [
  "(tabs)",
  "+not-found",
  "about",
  "backlog",
  "counter",
  "excused",
  "hadith/[id]",
  "history",
  "progress",
  "ramadan",
  "reference/[id]",
  "reference/index",
  "reminders/fasts",
  "reminders/index",
  "reminders/prayers",
  "zakat",
];

function Routes(): ReactElement {
  const { colors } = useTheme();
  const stage = useLedgerState(({ phase, ledger }) => {
    if (phase !== "ready") return "recovery";
    return ledger.settings.onboarded ? "app" : "welcome";
  });

  return (
    <SaveAlarm>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.canvas } }}
      >
        <Stack.Protected guard={stage === "app"}>
          {APP_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={stage === "welcome"}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={stage === "recovery"}>
          <Stack.Screen name="recovery" />
        </Stack.Protected>
      </Stack>
      {stage === "app" && <NotificationTaps />}
    </SaveAlarm>
  );
}

/** The splash screen stays up until the fonts and the stored data are in. */
export function RootScreen(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ ...FONTS, ...ICON_FONT });
  const opening = useLedgerState(({ phase }) => phase === "opening");
  if (opening || !(fontsLoaded || fontError)) return null;
  return (
    <Surroundings>
      <Routes />
    </Surroundings>
  );
}
