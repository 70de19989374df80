export const ENTER_MS = 260;
export const LEAVE_MS = 160;
export const RISE = 14;

/** Slows into place without bouncing. */
export const SETTLE_CURVE = [0.05, 0.7, 0.1, 1] as const;
