import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";

export function AppMark(): ReactElement {
  return <Image aria-hidden source={require("@/assets/images/mark.png")} style={styles.mark} />;
}

const styles = StyleSheet.create({ mark: { alignSelf: "center", height: 88, width: 88 } });
