import type { AudioSource } from "expo-audio";

// Unlike a list of imports, a context still bundles before `npm run recitations` fills the folder.
const recordings = require.context("../../../../assets/recitations", false, /\.mp3$/);

export function findBundledRecording(audioFile: string): AudioSource | undefined {
  const key = `./${audioFile}`;
  return recordings.keys().includes(key) ? recordings<AudioSource>(key) : undefined;
}
