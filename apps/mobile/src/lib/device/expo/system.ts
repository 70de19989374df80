import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, I18nManager, Linking, Platform } from "react-native";

import type { System } from "../system";
import { bestEffort } from "./best-effort";

const ANDROID_12 = 31;

export function createExpoSystem(): System {
  return {
    firstLanguage: () => getLocales()[0].languageCode,
    newId: () => randomUUID(),
    openSettings: () => Linking.openSettings(),
    pausesUnusedApps: Platform.OS === "android" && Platform.Version >= ANDROID_12,

    applyTheme(theme, background) {
      Appearance.setColorScheme(theme === "system" ? "auto" : theme);
      bestEffort(setBackgroundColorAsync(background));
    },

    applyDirection(rightToLeft) {
      // Forcing alone would leave English right-to-left on an Arabic phone.
      I18nManager.allowRTL(rightToLeft);
      I18nManager.forceRTL(rightToLeft);
    },

    vibrate(strength) {
      bestEffort(
        strength === "tick"
          ? selectionAsync()
          : notificationAsync(NotificationFeedbackType.Success),
      );
    },

    keepAwake() {
      // Each caller has its own tag, so that one leaving does not release another's hold.
      const tag = randomUUID();
      bestEffort(activateKeepAwakeAsync(tag));
      return () => bestEffort(deactivateKeepAwake(tag));
    },
  };
}
