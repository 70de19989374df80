// The verses in these records are the Tanzil Quran Text, © 2007-2021 Tanzil Project (tanzil.net),
// CC BY 3.0. They must not be changed; docs/content.md carries the full notice.
import records from "@/assets/content/supplications.json";

import type { Period, Supplication, SupplicationRecord } from "./types";

function forPeriod(record: SupplicationRecord, period: Period): Supplication {
  return {
    id: `${period}-${record.slug}`,
    period,
    title: record.title,
    textAr: record.quran
      ? `${record.quran.opening}\n${record.quran.verses.join(" ")}`
      : record.textAr,
    transliteration: record.transliteration,
    translation: record.translation,
    target: record.target,
    quran: record.quran ?? null,
    note: record.note,
    hadithId: record.hadithId,
    audioFile: record.audioFile,
  };
}

const sets: Partial<Record<Period, readonly Supplication[]>> = {};

/** A period's set in reading order. The list and its items are the same objects on every call. */
export function supplicationsOf(period: Period): readonly Supplication[] {
  return (sets[period] ??= (records as SupplicationRecord[])
    .filter(({ periods }) => periods.includes(period))
    .map((record) => forPeriod(record, period)));
}

export function findSupplication(id: string): Supplication | undefined {
  const period = id.startsWith("morning-") ? "morning" : "evening";
  return supplicationsOf(period).find((item) => item.id === id);
}
