import { useState, useSyncExternalStore, type ReactElement } from "react";

import type { Preview } from "../preview";
import { ClockControls } from "./ClockControls";
import { NotificationControls } from "./NotificationControls";

const SAMPLES = { "One month": 30, "3 years": 1096, "30 years": 10_957 };

const wide = matchMedia("(min-width: 860px)");

function onWidthChange(listener: () => void): () => void {
  wide.addEventListener("change", listener);
  return () => wide.removeEventListener("change", listener);
}

export function Panel({ preview }: { preview: Preview }): ReactElement | null {
  const [loading, setLoading] = useState(false);
  if (!useSyncExternalStore(onWidthChange, () => wide.matches)) return null;

  function load(days: number): void {
    setLoading(true);
    void preview.loadSample(days).finally(() => setLoading(false));
  }

  return (
    <aside className="panel" lang="en" aria-label="Dev panel">
      <h1>Wafa preview</h1>
      <p>
        This panel stands in for the phone around the app. The voice here is a synthetic stand-in;
        phones get a human recitation.
      </p>
      <ClockControls preview={preview} />
      <h2>Sample data</h2>
      <p>It replaces what the app holds.</p>
      <div className="line">
        {Object.entries(SAMPLES).map(([name, days]) => (
          <button key={name} disabled={loading} onClick={() => load(days)}>
            {name}
          </button>
        ))}
      </div>
      <NotificationControls preview={preview} />
    </aside>
  );
}

/** Shown at any width while audio plays, so that nobody takes the voice for a recitation. */
export function VoiceNotice({ preview: { player } }: { preview: Preview }): ReactElement | null {
  const playing = useSyncExternalStore(player.subscribe, () => player.getStatus().playing);
  return playing ? (
    <aside className="voice" lang="en" aria-label="Preview">
      Preview: this voice is a synthetic stand-in
    </aside>
  ) : null;
}
