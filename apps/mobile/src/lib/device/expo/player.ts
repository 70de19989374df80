import type { AudioSource } from "expo-audio";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Player, PlayerStatus } from "../player";
import { createAudioSession } from "./audio-session";
import { LOOP_MODES, openPlaylist, type OpenPlaylist, type Progress } from "./playlist";

const STOPPED: Progress = {
  trackId: null,
  playing: false,
  position: 0,
  duration: 0,
  hasPrevious: false,
  hasNext: false,
};

/** Asks nothing of the device until the first `start`. Repeat and speed outlast each list. */
export function createExpoPlayer(
  findRecording: (audioFile: string) => AudioSource | undefined,
): Player {
  const session = createAudioSession();
  const status = createStore<PlayerStatus>(() => ({ ...STOPPED, repeat: "off", speed: 1 }));
  let current: OpenPlaylist | undefined;
  let latestRequest = 0;

  function publish(change: Partial<PlayerStatus>): void {
    const next = { ...status.getState(), ...change };
    if (!shallow(next, status.getState())) status.setState(next);
  }

  function closePlaylist(): void {
    current?.close();
    current = undefined;
  }

  function stop(): void {
    latestRequest += 1;
    closePlaylist();
    session.release();
    publish(STOPPED);
  }

  return {
    async start(tracks, index) {
      // The iOS playlist passes over a missing file without an error, so all are found first.
      const sources = tracks.flatMap((track) => findRecording(track.audioFile) ?? []);
      if (sources.length < tracks.length || !tracks[index]) return false;

      const request = ++latestRequest;
      const acquired = await session.acquire();
      // Being overtaken by a later start or stop is no failure to tell the listener about.
      if (request !== latestRequest) return true;
      if (!acquired) return false;

      closePlaylist();
      current = openPlaylist({
        tracks,
        sources,
        index,
        getChoices: status.getState,
        onProgress: publish,
        onFinish: stop,
      });
      current.run((playlist) => playlist.play());
      return true;
    },
    play: () => current?.run((playlist) => playlist.play()),
    pause: () => current?.run((playlist) => playlist.pause()),
    next: () => current?.run((playlist) => playlist.next()),
    previous: () => current?.run((playlist) => playlist.previous()),
    seek(seconds) {
      if (!current) return;
      const position = Math.min(Math.max(seconds, 0), status.getState().duration);
      current.run((playlist) => void playlist.seekTo(position));
      // Seeking takes a moment, in which a slider would spring back to the old position.
      publish({ position });
    },
    repeat(mode) {
      publish({ repeat: mode });
      current?.run((playlist) => {
        playlist.loop = LOOP_MODES[mode];
      });
    },
    setSpeed(speed) {
      publish({ speed });
      current?.run((playlist) => {
        playlist.playbackRate = speed;
      });
    },
    stop,
    getStatus: status.getState,
    subscribe: status.subscribe,
  };
}
