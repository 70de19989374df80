import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { tapShield } from "@/components/overlays/overlay-store";

/** Lies over everything for the moment in which the second half of a double tap may come. */
export function TapShield(): ReactElement | null {
  return useStore(tapShield) ? (
    <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
