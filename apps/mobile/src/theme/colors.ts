const light = {
  /** The page. */
  canvas: "#E9ECE7",
  /** Groups of tiles. */
  tray: "#F9FAF7",
  /** Rows, cards and sheets. */
  paper: "#FFFFFF",
  /** Insets within paper. */
  well: "#F6F8F3",
  ink: "#161B18",
  inkSoft: "#5C655C",
  /** Lines that only decorate. */
  rule: "#D5DDD3",
  /** Lines that mark out a control. */
  edge: "#758377",
  brand: "#2C5745",
  brandDown: "#214635",
  brandTint: "#E8F0EB",
  onBrand: "#FFFFFF",
  alert: "#B42318",
  alertTint: "#FCEAE8",
  gold: "#C4A45D",
  goldTint: "#FFF9EC",
  /** Gold that is dark enough to read. */
  goldInk: "#75591A",
  scrim: "rgba(22, 27, 24, 0.45)",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  canvas: "#111513",
  tray: "#171C19",
  paper: "#1B201D",
  well: "#202622",
  ink: "#F1F4F1",
  inkSoft: "#96A099",
  rule: "#323B35",
  edge: "#76847A",
  brand: "#8FC3AA",
  brandDown: "#A9D4BE",
  brandTint: "#22372D",
  onBrand: "#10281C",
  alert: "#FF7B6E",
  alertTint: "#3B211E",
  gold: "#C4A45D",
  goldTint: "#2A2517",
  goldInk: "#E2C98C",
  scrim: "rgba(0, 0, 0, 0.6)",
};

export const PALETTES = { light, dark };
