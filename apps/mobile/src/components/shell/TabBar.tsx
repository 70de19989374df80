import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { Icon } from "@/components/kit/Icon";
import { Text } from "@/components/kit/Text";
import { Touch } from "@/components/kit/Touch";
import { useWording } from "@/lib/i18n/useWording";
import { corner, space } from "@/theme/scales";
import { themedStyles } from "@/theme/useTheme";

export const TABS = [
  { name: "index", icon: "home" },
  { name: "fasts", icon: "moon" },
  { name: "prayers", icon: "time" },
  { name: "supplications", icon: "book" },
  { name: "more", icon: "grid" },
] as const;

// On iOS, "tablist" and "tab" give no trait. VoiceOver takes buttons in a "tabbar" for tabs.
const ROLES =
  Platform.OS === "ios"
    ? ({ bar: { accessibilityRole: "tabbar" }, tab: "button" } as const)
    : ({ bar: { role: "tablist" }, tab: "tab" } as const);

export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useWording();

  return (
    <View
      {...ROLES.bar}
      collapsable={false}
      aria-label={t("tabs.label")}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, icon }) => {
        const route = state.routes.find((other) => other.name === name);
        if (!route) return null;
        const active = route === state.routes[state.index];
        const color = active ? "brand" : "inkSoft";
        const press = (): void => {
          emitter.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!active) navigateToTab(route.key);
        };
        return (
          <Touch
            key={name}
            role={ROLES.tab}
            aria-selected={active}
            aria-label={t(`tabs.${name}`)}
            onPress={press}
            style={styles.tab}
          >
            <View style={[styles.pill, active && styles.active]}>
              <Icon name={active ? icon : `${icon}-outline`} color={color} />
            </View>
            <Text variant="caption" color={color} maxScale={1.1} centered>
              {t(`tabs.${name}`)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    backgroundColor: colors.paper,
    borderColor: colors.rule,
    borderTopWidth: 1,
    flexDirection: "row",
  },
  tab: { alignItems: "center", flexGrow: 1, gap: 2, paddingBottom: 6, paddingTop: space.sm },
  pill: {
    alignItems: "center",
    backgroundColor: colors.paper,
    borderRadius: corner.pill,
    height: 30,
    justifyContent: "center",
    width: 52,
  },
  active: { backgroundColor: colors.brandTint },
}));
