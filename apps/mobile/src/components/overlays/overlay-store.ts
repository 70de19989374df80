import type { ReactElement } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import { requiredContext } from "@/lib/required-context";
import { LEAVE_MS } from "@/theme/motion";

export type Message = { text: string; detail?: string; problem?: boolean; undo?(): void };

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
  /** Shows a sheet or a dialog, and returns the function that closes it. */
  open(content: ReactElement, onClosed?: () => void): () => void;
  closeAll(): void;
  say(message: Message | null): void;
  /** Tells a screen reader, and shows nothing. */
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

  function announce(announcement: string): void {
    state.setState({ announcement });
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  return {
    state,
    announce,
    open(content, onClosed) {
      const id = ++lastId;
      function close(): void {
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
