import type { AudioSource } from "expo-audio";

const clips = require.context(".", false, /\.mp3$/);

export function findStandInRecording(audioFile: string): AudioSource | undefined {
  const key = `./${audioFile}`;
  return clips.keys().includes(key) ? clips<AudioSource>(key) : undefined;
}
