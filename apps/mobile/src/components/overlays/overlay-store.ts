import type { ReactElement } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import { requiredContext } from "@/lib/required-context";
import { LEAVE_MS } from "@/theme/motion";

export type Message = { text: string; detail?: string; problem?: boolean; undo?(): void };

const DOUBLE_TAP_MS = 300;

/** True while taps are to reach nothing. */
export const tapShield = createStore(() => false);
let shieldTimer: ReturnType<typeof setTimeout> | undefined;

/** For a tap that puts something else under the finger, which a second tap would then press. */
export function absorbSecondTap(): void {
  tapShield.setState(true);
  clearTimeout(shieldTimer);
  shieldTimer = setTimeout(() => tapShield.setState(false), DOUBLE_TAP_MS);
}

type Layer = { id: number; content: ReactElement; leaving: boolean; close(): void };

type OverlayState = {
  layers: readonly Layer[];
  message: Message | null;
  announcement: string;
  /** The height of the bars at the bottom of the screen, which a message stays above. */
  bottomBars: number;
};

/**
 * Sheets, dialogs and messages. They are drawn in the app's own tree and not in system modals,
 * which on iOS cannot appear side by side or under the share sheet.
 */
export type Overlays = {
  state: StoreApi<OverlayState>;
  /** The forms that hold something unsaved. */
  unsaved: Set<{ discard(): void }>;
  /** Shows a sheet or a dialog, and returns the function that closes it. */
  open(content: ReactElement, onClosed?: () => void): () => void;
  closeAll(): void;
  say(message: Message | null): void;
  /** Tells a screen reader, and shows nothing. Of a run of quick taps, only the last is told. */
  announce(text: string): void;
};

export function createOverlays(): Overlays {
  const state = createStore<OverlayState>(() => ({
    layers: [],
    message: null,
    announcement: "",
    bottomBars: 0,
  }));
  let lastId = 0;
  let announcing: ReturnType<typeof setTimeout> | undefined;

  function announce(announcement: string): void {
    clearTimeout(announcing);
    announcing = setTimeout(() => {
      state.setState({ announcement });
      AccessibilityInfo.announceForAccessibility(announcement);
    }, DOUBLE_TAP_MS);
  }

  return {
    state,
    unsaved: new Set(),
    announce,
    open(content, onClosed) {
      const id = ++lastId;
      function close(): void {
        absorbSecondTap();
        Keyboard.dismiss();
        state.setState(({ layers }) => ({
          layers: layers.map((layer) => (layer.id === id ? { ...layer, leaving: true } : layer)),
        }));
        setTimeout(
          () =>
            state.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) })),
          LEAVE_MS,
        );
        onClosed?.();
      }
      // On a slow phone both halves of a double tap reach the button before the shield is drawn.
      const top = state.getState().layers.at(-1);
      if (tapShield.getState() && top?.content.type === content.type) top.close();
      absorbSecondTap();
      Keyboard.dismiss();
      state.setState(({ layers }) => ({
        layers: [...layers, { id, content, leaving: false, close }],
        message: null,
      }));
      return close;
    },
    closeAll() {
      for (const layer of state.getState().layers) layer.close();
      state.setState({ message: null });
    },
    say(message) {
      state.setState({ message });
      if (message)
        AccessibilityInfo.announceForAccessibility([message.text, message.detail].join(" "));
    },
  };
}

export const [OverlaysContext, useOverlays] = requiredContext<Overlays>("Overlays");

/** Inside a sheet or a dialog: the function that closes it. */
export const [CloseContext, useClose] = requiredContext<() => void>("Close");
