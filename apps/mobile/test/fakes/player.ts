import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Player, PlayerStatus, Track } from "@/lib/device/player";

type Command = Exclude<keyof Player, "getStatus" | "subscribe">;
type Call = { [Name in Command]: [Name, ...Parameters<Player[Name]>] }[Command];

export type FakePlayer = Player & {
  /** Every command so far, such as `["seek", 12]`. */
  calls: Call[];
  markMissing(audioFile: string): void;
  /** Acts as if the current track had played to its end. */
  finishTrack(): void;
};

const TRACK_SECONDS = 30;
const STOPPED = { trackId: null, playing: false, position: 0, duration: 0 };

export function createFakePlayer(): FakePlayer {
  const calls: Call[] = [];
  const missing = new Set<string>();
  const { getState, setState, subscribe } = createStore<PlayerStatus>(() => ({
    ...STOPPED,
    hasPrevious: false,
    hasNext: false,
    repeat: "off",
    speed: 1,
  }));
  let list: readonly Track[] = [];

  function neighbour(step: number, status: PlayerStatus = getState()): Track | undefined {
    if (status.trackId === null) return undefined;
    const index = list.findIndex((track) => track.id === status.trackId) + step;
    return status.repeat === "list" ? list.at(index % list.length) : list[index];
  }

  function publish(change: Partial<PlayerStatus>): void {
    const next = { ...getState(), ...change };
    next.hasPrevious = neighbour(-1, next) !== undefined;
    next.hasNext = neighbour(1, next) !== undefined;
    if (!shallow(next, getState())) setState(next);
  }

  function record(call: Call, change: Partial<PlayerStatus>): void {
    calls.push(call);
    publish(change);
  }

  function unlessStopped(change: Partial<PlayerStatus>): Partial<PlayerStatus> {
    return getState().trackId === null ? {} : change;
  }

  function moveTo(track: Track | undefined): Partial<PlayerStatus> {
    return track ? { trackId: track.id, position: 0, duration: TRACK_SECONDS } : {};
  }

  return {
    async start(tracks, index) {
      const found = index in tracks && !tracks.some((track) => missing.has(track.audioFile));
      if (found) list = tracks;
      record(["start", tracks, index], found ? { ...moveTo(tracks[index]), playing: true } : {});
      return found;
    },
    play: () => record(["play"], unlessStopped({ playing: true })),
    pause: () => record(["pause"], { playing: false }),
    seek: (position) => record(["seek", position], unlessStopped({ position })),
    next: () => record(["next"], moveTo(neighbour(1))),
    previous: () => record(["previous"], moveTo(neighbour(-1))),
    repeat: (repeat) => record(["repeat", repeat], { repeat }),
    setSpeed: (speed) => record(["setSpeed", speed], { speed }),
    stop: () => record(["stop"], STOPPED),
    getStatus: getState,
    subscribe,
    calls,
    markMissing(audioFile) {
      missing.add(audioFile);
    },
    finishTrack() {
      const following = neighbour(getState().repeat === "item" ? 0 : 1);
      publish(following ? moveTo(following) : STOPPED);
    },
  };
}
