import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Rise } from "@/components/kit/Rise";

import { MessageBar } from "./MessageBar";
import { CloseContext, createOverlays, OverlaysContext } from "./overlay-store";
import { Plane } from "./Plane";

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays] = useState(createOverlays);
  const layers = useStore(overlays.state, (state) => state.layers);
  const top = layers.filter(({ leaving }) => !leaving).at(-1);
  return (
    <OverlaysContext value={overlays}>
      <Plane active={!top}>{children}</Plane>
      {layers.map((layer) => (
        <Plane key={layer.id} active={layer === top}>
          <Rise motion={layer.leaving ? "leave" : "fade"} style={styles.fill}>
            <CloseContext value={layer.close}>{layer.content}</CloseContext>
          </Rise>
        </Plane>
      ))}
      <MessageBar atTop={Boolean(top)} />
    </OverlaysContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
