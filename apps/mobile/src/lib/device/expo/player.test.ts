import { EventEmitter } from "node:events";

import { createAudioPlaylist, setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";

import { createExpoPlayer } from "./player";

jest.mock("expo-audio", () => ({
  createAudioPlaylist: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const recordings = { "a.mp3": 11, "b.mp3": 12, "c.mp3": 13 };
const track = (id) => ({ id, title: `Title ${id}`, subtitle: "Morning", audioFile: `${id}.mp3` });
const tracks = ["a", "b", "c"].map(track);
const settle = () => new Promise((resolve) => setImmediate(resolve));

function mockPlaylist({ loop }) {
  const events = new EventEmitter();
  const state = { currentIndex: 0, currentTime: 0, duration: 0, playing: false };
  const playlist = {
    loop,
    playbackRate: 1,
    get currentStatus() {
      return { ...state, loop: playlist.loop };
    },
    play: jest.fn(() => Object.assign(state, { playing: true })),
    pause: jest.fn(() => Object.assign(state, { playing: false })),
    skipTo: jest.fn((currentIndex) => Object.assign(state, { currentIndex })),
    next: jest.fn(),
    previous: jest.fn(),
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    destroy: jest.fn(),
    release: jest.fn(),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    emitStatus(change) {
      Object.assign(state, change);
      events.emit("playlistStatusUpdate", playlist.currentStatus);
    },
    emitTrack(currentIndex) {
      events.emit("trackChanged", { currentIndex });
      playlist.emitStatus({ currentIndex });
    },
  };
  return playlist;
}

let player;
let playlists;

beforeEach(() => {
  jest.resetAllMocks();
  playlists = [];
  createAudioPlaylist.mockImplementation((options) => {
    playlists.push(mockPlaylist(options));
    return playlists.at(-1);
  });
  player = createExpoPlayer((audioFile) => recordings[audioFile]);
});

afterEach(settle);

async function start(index = 0) {
  expect(await player.start(tracks, index)).toBe(true);
  return playlists.at(-1);
}

describe("starting", () => {
  test("asks nothing of the device beforehand", async () => {
    for (const command of ["play", "pause", "next", "previous", "stop"]) player[command]();
    player.seek(3);
    player.repeat("list");
    player.setSpeed(1.5);
    await settle();
    expect(setAudioModeAsync).not.toHaveBeenCalled();
    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
    expect(playlists).toEqual([]);
  });

  test("hands over the whole list, for background play with lock-screen controls", async () => {
    const playlist = await start(1);
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "doNotMix",
    });
    expect(createAudioPlaylist).toHaveBeenCalledWith({ sources: [11, 12, 13], loop: "none" });
    expect(playlist.setActiveForLockScreen).toHaveBeenCalledWith(
      true,
      { title: "Title b", artist: "Morning" },
      { showNextTrack: true, showPreviousTrack: true, isLiveStream: false },
    );
    expect(player.getStatus()).toMatchObject({ trackId: "b", playing: true });
  });

  test("ignores late events from before the chosen track was reached", async () => {
    const playlist = await start(2);
    playlist.emitStatus({ currentIndex: 0 });
    expect(player.getStatus().trackId).toBe("c");
    playlist.emitTrack(2);
    expect(playlist.updateLockScreenMetadata).not.toHaveBeenCalled();
    playlist.emitTrack(0);
    expect(player.getStatus().trackId).toBe("a");
  });

  test.each([
    ["a missing recording further on", [...tracks, track("lost")], 0],
    ["an index outside the list", tracks, 3],
    ["an empty list", [], 0],
  ])("refuses %s and carries on playing", async (_, list, index) => {
    const playlist = await start();
    const before = player.getStatus();
    expect(await player.start(list, index)).toBe(false);
    expect(player.getStatus()).toBe(before);
    expect(playlist.pause).not.toHaveBeenCalled();
  });

  test("fails when the phone refuses the audio session, and works the next time", async () => {
    setIsAudioActiveAsync.mockRejectedValueOnce(new Error("In a call"));
    expect(await player.start(tracks, 0)).toBe(false);
    expect(playlists).toEqual([]);
    await start();
    expect(player.getStatus().playing).toBe(true);
  });

  test("plays only the later of two quick starts", async () => {
    const results = await Promise.all([player.start(tracks, 0), player.start(tracks, 2)]);
    expect(results).toEqual([true, true]);
    expect(playlists).toHaveLength(1);
    expect(player.getStatus().trackId).toBe("c");
  });

  test("replaces a playing list without passing through stopped", async () => {
    const first = await start();
    const seen = [];
    player.subscribe(() => seen.push(player.getStatus().trackId));
    await start(1);
    first.emitStatus({ didJustFinish: true });
    expect(first.release).toHaveBeenCalledTimes(1);
    expect(seen).toEqual(["b"]);
  });
});

describe("playing", () => {
  test("follows the library from track to track", async () => {
    const playlist = await start();
    expect(player.getStatus()).toMatchObject({ hasPrevious: false, hasNext: true });
    playlist.emitTrack(2);
    expect(playlist.updateLockScreenMetadata).toHaveBeenCalledWith({
      title: "Title c",
      artist: "Morning",
    });
    expect(player.getStatus()).toMatchObject({ trackId: "c", hasPrevious: true, hasNext: false });
  });

  test.each(["next", "previous"])("passes %s on", async (command) => {
    const playlist = await start(1);
    player[command]();
    expect(playlist[command]).toHaveBeenCalledTimes(1);
  });

  test("shows a pause at once, from the app or from the lock screen", async () => {
    const playlist = await start();
    player.pause();
    expect(player.getStatus().playing).toBe(false);
    player.play();
    expect(player.getStatus().playing).toBe(true);
    playlist.emitStatus({ playing: false, currentTime: 4, duration: 20 });
    expect(player.getStatus()).toMatchObject({ trackId: "a", playing: false, position: 4 });
  });

  test.each([
    [7, 7],
    [-3, 0],
    [99, 20],
  ])("a seek to %d lands at %d", async (asked, position) => {
    const playlist = await start();
    playlist.emitStatus({ currentTime: 2, duration: 20 });
    player.seek(asked);
    expect(playlist.seekTo).toHaveBeenCalledWith(position);
    expect(player.getStatus().position).toBe(position);
  });

  test.each([
    ["item", "single", false],
    ["list", "all", true],
    ["off", "none", false],
  ])("repeat %s holds for this list and the next", async (repeat, loop, hasNext) => {
    const playlist = await start(2);
    player.repeat(repeat);
    expect(playlist.loop).toBe(loop);
    expect(player.getStatus()).toMatchObject({ repeat, hasNext });
    player.stop();
    expect((await start()).loop).toBe(loop);
  });

  test("keeps the speed across tracks and lists", async () => {
    const playlist = await start();
    player.setSpeed(1.5);
    expect(playlist.playbackRate).toBe(1.5);
    playlist.playbackRate = 1;
    playlist.emitTrack(1);
    expect(playlist.playbackRate).toBe(1.5);
    player.stop();
    expect((await start()).playbackRate).toBe(1.5);
  });

  test("tells subscribers of changes only", async () => {
    const playlist = await start();
    const before = player.getStatus();
    const listener = jest.fn();
    const unsubscribe = player.subscribe(listener);
    playlist.emitStatus({ currentTime: NaN });
    expect(player.getStatus()).toBe(before);
    playlist.emitStatus({ currentTime: 1 });
    unsubscribe();
    playlist.emitStatus({ currentTime: 2 });
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe("stopping", () => {
  test.each([
    ["stop", () => player.stop()],
    ["the end of the list", (playlist) => playlist.emitStatus({ didJustFinish: true })],
  ])("%s releases the player and the audio session", async (_, end) => {
    const stopped = player.getStatus();
    const playlist = await start(2);
    end(playlist);
    player.play();
    await settle();
    expect(player.getStatus()).toEqual(stopped);
    for (const step of ["play", "pause", "destroy", "release"]) {
      expect(playlist[step]).toHaveBeenCalledTimes(1);
    }
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  test("cancels a start that is still pending", async () => {
    const starting = player.start(tracks, 0);
    player.stop();
    expect(await starting).toBe(true);
    await settle();
    expect(playlists).toEqual([]);
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  test("a start just afterwards waits for the session's release", async () => {
    await start();
    let finishRelease;
    setIsAudioActiveAsync.mockReturnValueOnce(new Promise((resolve) => (finishRelease = resolve)));
    player.stop();
    const starting = player.start(tracks, 1);
    await settle();
    expect(playlists).toHaveLength(1);
    finishRelease();
    await starting;
    expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [false], [true]]);
    expect(player.getStatus()).toMatchObject({ trackId: "b", playing: true });
  });
});
