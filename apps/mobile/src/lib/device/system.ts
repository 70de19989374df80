export type System = {
  /** The language code of the device's first language, such as "en". */
  firstLanguage(): string | null;
  newId(): string;
  /** Opens Wafa's page in the system settings. */
  openSettings(): Promise<void>;
  /** True where the system stops the notifications of apps left unused (Android 12 and later). */
  pausesUnusedApps: boolean;
  /** Brings native parts (dialogs, pickers, the window behind the app) in line with the theme. */
  applyTheme(theme: "light" | "dark" | "system", background: string): void;
  /** Native parts follow at the next launch; the app's own views switch at once. */
  applyDirection(rightToLeft: boolean): void;
  vibrate(strength: "tick" | "success"): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
};
