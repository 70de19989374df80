import "./preview.css";

import { createRoot } from "react-dom/client";

import type { Preview } from "../preview";
import { Panel, VoiceNotice } from "./Panel";

export function mountPanel(preview: Preview): void {
  createRoot(document.body.appendChild(document.createElement("div"))).render(
    <>
      <Panel preview={preview} />
      <VoiceNotice preview={preview} />
    </>,
  );
}
