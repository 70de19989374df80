import { standingOf } from "@/lib/content/standing";
import type { HadithRecord } from "@/lib/content/types";

import { compareValue, compareWording } from "./compare";
import { checkGradings } from "./gradings";
import type { Reference } from "./reference";

export function checkHadith(record: HadithRecord, reference: Reference): string[] {
  const { id } = record;
  const theirs = reference.hadiths[id];
  if (!theirs) return [`${id}: not in the reference`];

  const number = theirs.number?.replace(/^Book (\d+), Hadith (\d+)$/, "$1/$2") ?? null;
  const disputed = standingOf(record.gradings) === "disputed";

  return [
    ...compareWording(id, record.text, theirs.text_ar),
    ...compareValue(`${id}, collection`, record.collection, id.split(":")[0]),
    ...compareValue(`${id}, number`, record.number, number),
    ...compareValue(`${id}, saying of`, record.sayingOf, theirs.saying_of ?? "prophet"),
    ...checkGradings(id, record.gradings, theirs.grades),
    // A supplication's chip shows this narration alone, so it must carry any dispute over the item.
    ...reference.links
      .filter(({ primary }) => primary === id)
      .flatMap(({ order, graders_disagree }) =>
        compareValue(`supplication ${order}, disputed`, disputed, graders_disagree),
      ),
  ];
}
