import which from "which";

const executablePath =
  process.env.CHROMIUM_PATH ??
  ["chromium", "chromium-browser"].map((name) => which.sync(name, { nothrow: true })).find(Boolean);

/** The Chromium on this machine, or else an installed Google Chrome. None is downloaded. */
export const launchOptions = executablePath ? { executablePath } : { channel: "chrome" };
