type EnglishPlural = { one: string; other: string };
type ArabicPlural = Record<"zero" | "one" | "two" | "few" | "many" | "other", string>;

/** The Arabic of an English catalogue: the same keys, and all six forms of each plural. */
export type InArabic<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends EnglishPlural
      ? ArabicPlural
      : InArabic<English[Key]>;
};

export type KeysOf<Catalogue> = {
  [Key in keyof Catalogue & string]: Catalogue[Key] extends string | EnglishPlural
    ? Key
    : `${Key}.${KeysOf<Catalogue[Key]>}`;
}[keyof Catalogue & string];
