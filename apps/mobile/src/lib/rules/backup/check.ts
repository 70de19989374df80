import * as z from "zod";

import { dailyLogSchema, prayerEventSchema } from "../records";
import { checkConsistency } from "./consistency";
import { validated } from "./faults";
import {
  BACKUP_APP,
  BACKUP_VERSION,
  BackupFault,
  backupSchema,
  type Backup,
  type Stepped,
} from "./format";
import { eachInSteps, spanning } from "./steps";

const identitySchema = z.looseObject({ app: z.literal(BACKUP_APP) });

/** The schemas change no value, so the records are kept as they are rather than held twice. */
function* checkEach<Item>(
  list: string,
  records: unknown[],
  schema: z.ZodType<Item, Item>,
): Stepped<Item[]> {
  yield* eachInSteps(records, (record, index) => validated(schema, record, [list, index]));
  return records as Item[];
}

/** The one test that a backup passes on its way out and on its way in. Throws a `BackupFault`. */
export function* checkBackup(json: unknown): Stepped<Backup> {
  const identity = identitySchema.safeParse(json);
  if (!identity.success) throw new BackupFault("otherApp");
  const { version } = identity.data;
  if (typeof version === "number" && version > BACKUP_VERSION) throw new BackupFault("newer");

  const { dailyLogs, prayerEvents, ...rest } = validated(backupSchema, json);
  const logs = checkEach("dailyLogs", dailyLogs, dailyLogSchema);
  const events = checkEach("prayerEvents", prayerEvents, prayerEventSchema);
  const backup = {
    ...rest,
    dailyLogs: yield* spanning(0, 0.1, logs),
    prayerEvents: yield* spanning(0.1, 0.8, events),
  };
  yield* spanning(0.8, 1, checkConsistency(backup));
  return backup;
}
