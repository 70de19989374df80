import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";

type AudioSession = {
  /** Resolves to false when the phone refuses, as iOS may during a call. */
  acquire(): Promise<boolean>;
  /** Lets other apps' audio resume. On iOS a playlist never does this by itself. */
  release(): void;
};

export function createAudioSession(): AudioSession {
  let wanted = false;
  let lastChange = Promise.resolve(true);

  // Changes run in turn, because a release that arrived late would silence the next list.
  function enqueue(change: () => Promise<void>): Promise<boolean> {
    lastChange = lastChange.then(change).then(
      () => true,
      () => false,
    );
    return lastChange;
  }

  return {
    acquire() {
      wanted = true;
      return enqueue(async () => {
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: "doNotMix",
        });
        await setIsAudioActiveAsync(true);
      });
    },
    release() {
      if (!wanted) return;
      wanted = false;
      void enqueue(() => setIsAudioActiveAsync(false));
    },
  };
}
