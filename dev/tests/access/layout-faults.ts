/**
 * Lists what is clipped, overlapping, broken in mid-word, unnamed or too small to press.
 * It runs in the page, so it can use nothing from outside its own body.
 */
export function layoutFaults(): string[] {
  type Box = { left: number; right: number; top: number; bottom: number };
  type Piece = { owner: Element; box: Box; name: string; text?: Node };

  const TARGET = 48;
  // Seven columns of 48 need 336 points. Below 360, a calendar's days are held to 44.
  const DAY_WIDTH = innerWidth < 360 ? 44 : TARGET;
  const LEAST_SCROLLER = 3 * TARGET;
  const ROUNDING = 1;
  const CONTROLS = `button, input, textarea, a[href], [tabindex="0"], [role="button"], [role="tab"],
    [role="radio"], [role="checkbox"], [role="switch"], [role="slider"], [role="link"]`;
  // A line may end after a hyphen, a dash, a slash or a zero-width space.
  const WORDS = /[^\s\u200b/–—-]+/g;
  // An address is no word, and may be longer than any line.
  const WEB_ADDRESS = /\S+\.(?:org|net)\/\S*/g;

  const faults = new Set<string>();
  const pieces: Piece[] = [];
  const styleOf = (element: Element): CSSStyleDeclaration => getComputedStyle(element);
  const scrolls = (element: Element): boolean =>
    /auto|scroll/.test(styleOf(element).overflowY) && !element.matches("textarea");
  const nameOf = (element: Element): string =>
    (element.getAttribute("aria-label") ?? element.textContent).trim().slice(0, 40);
  const outwardFrom = (element: Element | null): Element[] =>
    element && element !== document.body ? [element, ...outwardFrom(element.parentElement)] : [];
  const around = ({ owner, text }: Piece): Element[] =>
    outwardFrom(text ? owner : owner.parentElement);

  function readText(owner: Element, text: Text): void {
    const range = new Range();
    const prose = text.data.replace(WEB_ADDRESS, ({ length }) => " ".repeat(length));
    for (const { 0: word, index } of prose.matchAll(WORDS)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const tops = [...range.getClientRects()].filter(({ width }) => width).map(({ top }) => top);
      if (Math.max(...tops) - Math.min(...tops) > ROUNDING) faults.add(`Broken word: ${word}`);
    }
    range.selectNode(text);
    const lineHeight = parseFloat(styleOf(owner).lineHeight);
    for (const { left, right, top, bottom, width, height } of range.getClientRects()) {
      // A font's own box is taller than the line that it is set on.
      const spare = Math.max(0, (height - lineHeight) / 2 || 0);
      const box = { left, right, top: top + spare, bottom: bottom - spare };
      // The space at which a line wraps has a box of its own, which hangs past the edge.
      if (width > parseFloat(styleOf(owner).fontSize) / 3 || !/\s/.test(text.data))
        pieces.push({ owner, box, text, name: text.data.slice(0, 40) });
    }
  }

  function checkControl(control: Element, { width, height }: DOMRect): void {
    const name = nameOf(control);
    if (!control.matches("button, input, textarea, a, [role]")) faults.add(`No role: ${name}`);
    if (!/[\p{L}\p{N}]/u.test(name)) faults.add(`No name: ${control.localName}`);
    const inWeek = control.matches("button") && control.parentElement?.childElementCount === 7;
    if (Math.round(width) < (inWeek ? DAY_WIDTH : TARGET) || Math.round(height) < TARGET)
      faults.add(`Small: ${name} (${Math.round(width)} × ${Math.round(height)})`);
  }

  /** Whether anything that crosses this element's edge is cut off, or is seen to spill out. */
  function hasEdge(element: Element): boolean {
    const { display, overflowX, backgroundColor, borderTopWidth } = styleOf(element);
    if (display === "contents" || display === "inline") return false;
    const painted = backgroundColor !== "rgba(0, 0, 0, 0)" || borderTopWidth !== "0px";
    return painted || overflowX !== "visible" || element.matches(CONTROLS);
  }

  function isClipped(piece: Piece): boolean {
    const { left, right, top, bottom } = piece.box;
    const crosses = (edge: Box, scrolled: boolean): boolean =>
      Math.max(edge.left - left, right - edge.right) > ROUNDING ||
      (!scrolled && Math.max(edge.top - top, bottom - edge.bottom) > ROUNDING);
    let scrolled = false;
    for (const element of around(piece)) {
      scrolled ||= scrolls(element);
      if (hasEdge(element) && crosses(element.getBoundingClientRect(), scrolled)) return true;
    }
    return crosses({ left: 0, top: 0, right: innerWidth, bottom: innerHeight }, scrolled);
  }

  function overlap(one: Piece, other: Piece): boolean {
    const [a, b] = [one.box, other.box];
    return (
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > ROUNDING &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > ROUNDING &&
      !one.owner.contains(other.owner) &&
      !other.owner.contains(one.owner)
    );
  }

  for (const owner of document.querySelectorAll("#root :not([inert] *)")) {
    if (!owner.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    const box = owner.getBoundingClientRect();
    if (owner.matches(CONTROLS) && !owner.closest("[aria-hidden=true]")) checkControl(owner, box);
    if (owner.matches(`${CONTROLS}, [role="progressbar"], [role="img"]`) || scrolls(owner))
      pieces.push({ owner, box, name: nameOf(owner) });
    if (scrolls(owner) && box.height + ROUNDING < Math.min(LEAST_SCROLLER, owner.scrollHeight))
      faults.add(`No room to scroll: ${nameOf(owner)}`);
    if (owner.matches("[inputmode=numeric]") && owner.scrollWidth > owner.clientWidth + ROUNDING)
      faults.add(`Clipped: ${nameOf(owner)}`);
    if (owner.matches("textarea")) continue;
    for (const node of owner.childNodes) if (node instanceof Text) readText(owner, node);
  }
  if (pieces.length === 0) faults.add("Nothing is shown");

  // What scrolls passes under the bars, a message floats, and a swipe's panel waits behind its row.
  const isLayer = (element: Element): boolean =>
    scrolls(element) ||
    element.role === "status" ||
    (element.ariaHidden === "true" && hasEdge(element));
  const layers = Map.groupBy(pieces, (piece) => around(piece).find(isLayer));
  for (const layer of layers.values()) {
    for (const [index, piece] of layer.entries()) {
      if (isClipped(piece)) faults.add(`Clipped: ${piece.name}`);
      const under = layer.slice(index + 1).find((other) => overlap(piece, other));
      if (under) faults.add(`Overlap: ${piece.name} | ${under.name}`);
    }
  }
  return [...faults];
}
