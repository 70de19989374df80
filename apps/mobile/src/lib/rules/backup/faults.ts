import type * as z from "zod";

import { BackupFault, type FaultCause, type Stepped } from "./format";

/** A backup nests four levels deep. */
const MAX_DEPTH = 16;

const CHARACTERS_PER_STEP = 500_000;

/** Why text that is not a backup is not one, as far as its brackets tell. */
export function* shapeFault(text: string): Stepped<BackupFault | null> {
  if (!/^[[{]/.test(text)) return null;
  let depth = 0;
  let inString = false;
  let escaped = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (escaped || character === "\\") escaped = !escaped;
    else if (character === '"') inString = !inString;
    else if (!inString && (character === "[" || character === "{")) depth++;
    else if (!inString && (character === "]" || character === "}")) depth--;
    if (depth > MAX_DEPTH) return new BackupFault("tooDeep");
    if (index % CHARACTERS_PER_STEP === 0) yield index / text.length;
  }
  return depth > 0 ? new BackupFault("truncated") : null;
}

function causeOf(issue: z.core.$ZodIssue): FaultCause {
  if (issue.code === "unrecognized_keys") return "unknownField";
  if (issue.input === undefined) return "missingField";
  if (issue.message === "date") return "date";
  if (issue.code === "too_big" && issue.origin === "string") return "longText";
  const outOfRange = issue.code === "too_big" || issue.code === "too_small";
  return outOfRange && typeof issue.input === "number" ? "count" : "badValue";
}

/** Validates a value that sits at `path` in the file. */
export function validated<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  path: readonly PropertyKey[] = [],
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issue = schema.safeParse(value, { reportInput: true }).error?.issues[0];
  if (!issue) throw new BackupFault("badValue");
  const unknown = issue.code === "unrecognized_keys" ? issue.keys.slice(0, 1) : [];
  const where = [...path, ...issue.path, ...unknown]
    .map((step) => (typeof step === "number" ? `[${step}]` : `.${String(step).slice(0, 40)}`))
    .join("");
  throw new BackupFault(causeOf(issue), where.slice(1));
}
