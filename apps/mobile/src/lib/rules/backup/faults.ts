import type * as z from "zod";

import { BackupFault, type FaultCause } from "./format";

/** A backup nests four levels deep. */
const MAX_DEPTH = 16;

/** Why text that is not a backup is not one, as far as its brackets tell. */
export function shapeFault(text: string): BackupFault | null {
  let depth = 0;
  let inString = false;
  for (const [token] of text.matchAll(/\\.|["[\]{}]/g)) {
    if (token === '"') inString = !inString;
    else if (!inString && token.length === 1) depth += "[{".includes(token) ? 1 : -1;
    if (depth > MAX_DEPTH) return new BackupFault("tooDeep");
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
