import {
  createAudioPlaylist,
  type AudioLockScreenOptions,
  type AudioMetadata,
  type AudioPlaylist,
  type AudioPlaylistLoopMode,
  type AudioPlaylistStatus,
  type AudioSource,
} from "expo-audio";

import type { PlayerStatus, Repeat, Track } from "../player";

export type Progress = Omit<PlayerStatus, "repeat" | "speed">;

type PlaylistRequest = {
  tracks: readonly Track[];
  sources: AudioSource[];
  index: number;
  getChoices(): Pick<PlayerStatus, "repeat" | "speed">;
  onProgress(progress: Progress): void;
  onFinish(): void;
};

export type OpenPlaylist = {
  /** Runs a command and reports its outcome at once, since not every command raises an event. */
  run(command: (playlist: AudioPlaylist) => void): void;
  close(): void;
};

export const LOOP_MODES: Record<Repeat, AudioPlaylistLoopMode> = {
  off: "none",
  item: "single",
  list: "all",
};

const LOCK_SCREEN: AudioLockScreenOptions = {
  showNextTrack: true,
  showPreviousTrack: true,
  // Otherwise iOS takes a track that is still loading for a live stream, and hides its seek bar.
  isLiveStream: false,
};

/** Loads a list, paused, and puts it on the lock screen. It moves from track to track natively. */
export function openPlaylist(request: PlaylistRequest): OpenPlaylist {
  const { tracks, sources, index, getChoices, onProgress, onFinish } = request;
  const playlist = createAudioPlaylist({ sources, loop: LOOP_MODES[getChoices().repeat] });
  let titledIndex = index;
  let reachedIndex = false;

  function metadataAt(position: number): AudioMetadata {
    return { title: tracks[position]?.title, artist: tracks[position]?.subtitle };
  }

  function report(status: AudioPlaylistStatus): void {
    const wraps = status.loop === "all";
    onProgress({
      trackId: tracks[status.currentIndex]?.id ?? null,
      playing: status.playing,
      // iOS can give NaN for a track that has not loaded.
      position: status.currentTime || 0,
      duration: status.duration,
      hasPrevious: wraps || status.currentIndex > 0,
      hasNext: wraps || status.currentIndex < tracks.length - 1,
    });
  }

  if (index > 0) playlist.skipTo(index);
  playlist.playbackRate = getChoices().speed;
  playlist.setActiveForLockScreen(true, metadataAt(index), LOCK_SCREEN);

  const subscriptions = [
    playlist.addListener("trackChanged", ({ currentIndex }) => {
      if (currentIndex === titledIndex) return;
      titledIndex = currentIndex;
      playlist.updateLockScreenMetadata(metadataAt(currentIndex));
      // In a browser the next track keeps the speed that it was preloaded with.
      playlist.playbackRate = getChoices().speed;
    }),
    playlist.addListener("playlistStatusUpdate", (status) => {
      // A phone delivers events late, so the earliest still describe the top of the list.
      reachedIndex ||= status.currentIndex === index || titledIndex !== index;
      if (status.didJustFinish) onFinish();
      else if (reachedIndex) report(status);
    }),
  ];

  return {
    run(command) {
      command(playlist);
      report(playlist.currentStatus);
    },
    close() {
      for (const subscription of subscriptions) subscription.remove();
      // On a phone `destroy` clears the lock screen, but neither silences nor frees the player.
      playlist.pause();
      playlist.destroy();
      playlist.release();
    },
  };
}
