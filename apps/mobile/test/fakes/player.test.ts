import { createFakePlayer } from "./player";

const tracks = ["a", "b"].map((id) => ({ id, title: id, subtitle: "", audioFile: `${id}.mp3` }));

test("records commands and emits each change of status", async () => {
  const player = createFakePlayer();
  const listener = jest.fn();
  player.subscribe(listener);
  await player.start(tracks, 0);
  player.previous();
  player.next();
  player.seek(12);
  expect(player.calls).toEqual([["start", tracks, 0], ["previous"], ["next"], ["seek", 12]]);
  expect(player.getStatus()).toMatchObject({ trackId: "b", position: 12, hasNext: false });
  expect(listener).toHaveBeenCalledTimes(3);
});

test("refuses a list with a missing recording", async () => {
  const player = createFakePlayer();
  player.markMissing("b.mp3");
  expect(await player.start(tracks, 0)).toBe(false);
  expect(player.getStatus().trackId).toBeNull();
});

test.each([
  ["off", null],
  ["item", "b"],
  ["list", "a"],
])("with repeat %s the last track is followed by %s", async (repeat, trackId) => {
  const player = createFakePlayer();
  player.repeat(repeat);
  await player.start(tracks, 1);
  player.finishTrack();
  expect(player.getStatus().trackId).toBe(trackId);
});
