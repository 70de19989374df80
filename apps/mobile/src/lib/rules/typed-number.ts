export type NumberProblem = "empty" | "notNumber" | "notWhole" | "tooSmall" | "tooLarge";
export type NumberRange = { min: number; max: number };

const DIGIT = /\p{Nd}/u;
/** In threes, or as in South Asia: 1,25,000. */
const GROUPED = /^-?[1-9]\d{0,2}([,.'’٬،])(\d{2,3}\1)*\d{3}$/;

/** Unicode lays out each script's digits in a run from zero to nine. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

/** Reads a whole number in any script's digits, past spaces, direction marks and separators. */
export function readTypedNumber(typed: string, { min, max }: NumberRange): number | NumberProblem {
  const text = typed
    .replace(/[\s\p{Cf}]/gu, "")
    .replace(/\p{Nd}/gu, digitValue)
    .replace(/^[−–]/, "-")
    .replace(/^\+(?=\d)/, "");
  if (text === "") return "empty";
  const bare = GROUPED.test(text) ? text.replace(/[^-\d]/g, "") : text;
  if (!/^-?\d+$/.test(bare)) return /^-?\d*[.,٫،]\d+$/.test(bare) ? "notWhole" : "notNumber";
  if (bare.startsWith("-") || Number(bare) < min) return "tooSmall";
  return Number(bare) > max ? "tooLarge" : Number(bare);
}
