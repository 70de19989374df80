import { useIsFocused } from "expo-router";
import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";

import { useOverlays } from "@/components/overlays/overlay-store";
import { TabBar, TABS } from "@/components/shell/TabBar";
import { MiniPlayer } from "@/screens/player/MiniPlayer";

function BottomBars(props: BottomTabBarProps): ReactElement {
  const { state } = useOverlays();
  const focused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    state.setState({ bottomBars: focused ? height : 0 });
    return () => state.setState({ bottomBars: 0 });
  }, [state, focused, height]);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <MiniPlayer />
      <TabBar {...props} />
    </View>
  );
}

export function TabsScreen(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomBars {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
