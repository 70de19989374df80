import type { SupplicationRecord } from "@/lib/content/types";

import { compareValue, compareWording } from "./compare";
import type { ListedItem, NarrationLink, Reference } from "./reference";
import { checkVerses } from "./verses";

/** The list opens with a formula of praise that no narration holds, and the app leaves it out. */
const OPENING_PRAISE = 1;

const PERIODS = [["morning", "evening"], ["morning"], ["evening"]];

/** The list spells its Qur'an passages its own way, so they are checked against Tanzil instead. */
const PASSAGES: Record<number, string> = {
  2: "2:255-255",
  3: "2:285-286",
  4: "112:1-4",
  5: "113:1-5",
  6: "114:1-6",
};

function withErrata(item: ListedItem, errata: Reference["errata"]): string {
  return errata
    .filter(({ order }) => order === item.order)
    .reduce((text, { published, proposed }) => text.replaceAll(published, proposed), item.content);
}

function checkText(record: SupplicationRecord, item: ListedItem, reference: Reference): string[] {
  const subject = `supplication ${item.order}`;
  const listed = withErrata(item, reference.errata);
  const { quran } = record;
  const range = quran && `${quran.sura}:${quran.firstVerse}-${quran.lastVerse}`;
  const problems = compareValue(`${subject}, passage`, range, PASSAGES[item.order]);

  if (!quran) return [...problems, ...compareWording(subject, record.textAr, listed)];
  if (quran.firstVerse > 1) {
    const [opening = ""] = listed.split("﴿");
    problems.push(...compareWording(`${subject}, opening`, quran.opening, opening));
  }
  return [...problems, ...checkVerses(quran, reference.verses)];
}

function departsFromNarration(link: NarrationLink): boolean {
  const narration = link.hadiths.find(({ key }) => key === link.primary);
  return (
    Boolean(narration?.words_not_in_hadith?.length) ||
    link.count_stated_in?.includes(link.primary) === false ||
    !link.time_of_day_stated_in.includes(link.primary)
  );
}

function checkItem(record: SupplicationRecord, reference: Reference): string[] {
  const subject = `supplication ${record.order}`;
  const item = reference.list.find(({ order }) => order === record.order);
  const link = reference.links.find(({ order }) => order === record.order);
  if (!item || !link) return [`${subject}: not in the reference`];

  return [
    ...checkText(record, item, reference),
    ...compareValue(`${subject}, target`, record.target, item.count),
    ...compareValue(`${subject}, periods`, record.periods, PERIODS[item.type]),
    ...compareValue(`${subject}, narration`, record.hadithId, link.primary),
    ...(departsFromNarration(link) && !record.note
      ? [`${subject}: needs a note, since its wording, count or time is not in the narration`]
      : []),
  ];
}

export function checkSupplications(records: SupplicationRecord[], reference: Reference): string[] {
  const ours = records.map(({ order }) => order);
  const theirs = reference.list.map(({ order }) => order).filter((n) => n !== OPENING_PRAISE);

  return [
    ...compareValue("supplications, orders", ours, theirs),
    ...records.flatMap((record) => checkItem(record, reference)),
  ];
}
