export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const corner = { row: 8, tile: 10, group: 12, sheet: 18, hero: 20, pill: 999 } as const;

export const TOUCH_TARGET = 48;

/** Content stays this narrow on tablets. */
export const MAX_CONTENT_WIDTH = 640;

export const shadow = {
  card: "0 2px 8px rgba(22, 27, 24, 0.05)",
  raised: "0 8px 24px rgba(22, 27, 24, 0.22)",
} as const;
