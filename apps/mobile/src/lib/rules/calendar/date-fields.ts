export type FieldReader = (formatted: string) => number[];

function numbersIn(formatted: string): number[] {
  return (formatted.match(/\d+/g) ?? []).map(Number);
}

/**
 * `formatToParts` mislabels fields on iOS, so numbers are read from `format()` and their order is
 * learnt from one date whose fields are known and all differ. Null if that date comes out wrong.
 */
export function learnFields(sample: string, expected: readonly number[]): FieldReader | null {
  const found = numbersIn(sample);
  const positions = expected.map((value) => found.indexOf(value));
  if (found.length !== expected.length || positions.includes(-1)) return null;
  return (formatted) => {
    const numbers = numbersIn(formatted);
    return positions.map((position) => numbers[position] ?? NaN);
  };
}
