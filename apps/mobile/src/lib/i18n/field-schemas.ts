import * as z from "zod";

import { readTypedNumber, type NumberRange } from "@/lib/rules/typed-number";

import type { Wording } from "./wording";

// What forms accept, with messages in the user's language. The limits come from the records.

/** A whole number, or null where the field is left empty. */
export function optionalNumber(
  { t }: Wording,
  range: NumberRange,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const value = readTypedNumber(text, range);
    if (typeof value === "number") return value;
    if (value !== "empty") context.addIssue(t(`fields.${value}`, range));
    return null;
  });
}

export function requiredNumber(wording: Wording, range: NumberRange): z.ZodType<number, string> {
  return optionalNumber(wording, range).pipe(z.number(wording.t("fields.empty")));
}

export function limitedText({ t }: Wording, max: number): z.ZodString {
  return z.string().trim().max(max, t("fields.tooLong", { max }));
}

export function requiredDay({ t }: Wording): z.ZodType<string, string | null> {
  return z
    .string()
    .nullable()
    .pipe(z.string(t("fields.noDate")));
}
