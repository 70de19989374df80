import { notificationAsync, selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, I18nManager, Platform } from "react-native";

import { createExpoSystem } from "./system";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success" },
  notificationAsync: jest.fn().mockResolvedValue(),
  selectionAsync: jest.fn().mockRejectedValue(new Error("no motor")),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(),
  deactivateKeepAwake: jest.fn().mockResolvedValue(),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "fr" }, { languageCode: "en" }],
}));
jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn().mockResolvedValue() }));
jest.mock("react-native", () => ({
  Appearance: { setColorScheme: jest.fn() },
  I18nManager: { allowRTL: jest.fn(), forceRTL: jest.fn() },
  Platform: {},
}));

const system = createExpoSystem();

test("the first language is the device's first, even if Wafa lacks it", () => {
  expect(system.firstLanguage()).toBe("fr");
});

test.each([
  ["android", 30, false],
  ["android", 31, true],
  ["ios", "31.0", false],
])("%s %s pauses unused apps: %s", (OS, Version, expected) => {
  Object.assign(Platform, { OS, Version });
  expect(createExpoSystem().pausesUnusedApps).toBe(expected);
});

test.each([
  ["dark", "dark"],
  ["system", "auto"],
])("the %s theme reaches native parts as %s", (theme, scheme) => {
  system.applyTheme(theme, "#111513");
  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(scheme);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith("#111513");
});

test.each([true, false])("right-to-left %s overrides the device's direction", (rightToLeft) => {
  system.applyDirection(rightToLeft);
  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(rightToLeft);
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(rightToLeft);
});

test("a tick and a success feel different", () => {
  system.vibrate("tick");
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  system.vibrate("success");
  expect(notificationAsync.mock.calls).toEqual([["success"]]);
});

test("releasing one hold on the screen leaves another", () => {
  const release = system.keepAwake();
  system.keepAwake();
  release();
  const [first, second] = activateKeepAwakeAsync.mock.calls;
  expect(first).not.toEqual(second);
  expect(deactivateKeepAwake.mock.calls).toEqual([first]);
});
