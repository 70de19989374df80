import articleHadiths from "@/assets/content/article-hadiths.json";
import supplicationHadiths from "@/assets/content/supplication-hadiths.json";

import type { CollectionId, GraderId, Hadith, HadithRecord, Localized } from "./types";

const COLLECTIONS: Record<CollectionId, Localized> = {
  abudawud: { ar: "سنن أبي داود", en: "Sunan Abi Dawud" },
  "adab-mufrad": { ar: "الأدب المفرد", en: "Al-Adab al-Mufrad" },
  ahmad: { ar: "مسند أحمد", en: "Musnad Ahmad" },
  bukhari: { ar: "صحيح البخاري", en: "Sahih al-Bukhari" },
  hakim: { ar: "مستدرك الحاكم", en: "Mustadrak al-Hakim" },
  ibnmajah: { ar: "سنن ابن ماجه", en: "Sunan Ibn Majah" },
  malik: { ar: "موطأ مالك", en: "Muwatta’ Malik" },
  muslim: { ar: "صحيح مسلم", en: "Sahih Muslim" },
  tabarani: { ar: "الطبراني، نقلًا عن جلاء الأفهام", en: "Al-Tabarani, via Jala’ al-Afham" },
  "tabarani-kabir": { ar: "المعجم الكبير للطبراني", en: "Al-Tabarani’s al-Kabir" },
  tirmidhi: { ar: "جامع الترمذي", en: "Jami‘ al-Tirmidhi" },
};

const GRADERS: Record<GraderId, Localized> = {
  albani: { ar: "الألباني", en: "Al-Albani" },
  arnauts: { ar: "شعيب وعبد القادر الأرناؤوط", en: "Shu‘ayb and ‘Abd al-Qadir al-Arna’ut" },
  "bashar-awwad": { ar: "بشار عواد معروف", en: "Bashar ‘Awwad Ma‘ruf" },
  bukhari: { ar: "البخاري", en: "Al-Bukhari" },
  dhahabi: { ar: "الذهبي", en: "Al-Dhahabi" },
  hakim: { ar: "الحاكم", en: "Al-Hakim" },
  haythami: { ar: "الهيثمي", en: "Al-Haythami" },
  "ibn-baz": { ar: "ابن باز", en: "Ibn Baz" },
  iraqi: { ar: "العراقي", en: "Al-‘Iraqi" },
  mundhiri: { ar: "المنذري", en: "Al-Mundhiri" },
  muslim: { ar: "مسلم", en: "Muslim" },
  nawawi: { ar: "النووي", en: "Al-Nawawi" },
  "salim-hilali": { ar: "سليم الهلالي", en: "Salim al-Hilali" },
  "shuayb-arnaut": { ar: "شعيب الأرناؤوط", en: "Shu‘ayb al-Arna’ut" },
  tirmidhi: { ar: "الترمذي", en: "Al-Tirmidhi" },
  "zubair-ali-zai": { ar: "زبير علي زئي", en: "Zubair ‘Ali Zai" },
};

function withNames(record: HadithRecord): Hadith {
  return {
    ...record,
    collection: COLLECTIONS[record.collection],
    inSahih: record.collection === "bukhari" || record.collection === "muslim",
    gradings: record.gradings.map((grading) => ({ ...grading, grader: GRADERS[grading.grader] })),
  };
}

let byId: Map<string, Hadith> | undefined;

/** A narration behind a supplication or an article. It is the same object on every call. */
export function findHadith(id: string): Hadith | undefined {
  byId ??= new Map(
    ([...supplicationHadiths, ...articleHadiths] as HadithRecord[]).map((record) => [
      record.id,
      withNames(record),
    ]),
  );
  return byId.get(id);
}
