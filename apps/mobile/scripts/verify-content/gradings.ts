import type { GraderId, GradingRecord } from "@/lib/content/types";

import { bareWordsOf, compareValue } from "./compare";
import type { ReferenceGrade } from "./reference";

const REFERENCE_NAMES: Record<GraderId, string> = {
  albani: "Al-Albani",
  arnauts: "Shu'ayb and 'Abd al-Qadir al-Arna'ut",
  "bashar-awwad": "Bashar Awad Maarouf",
  bukhari: "al-Bukhari",
  dhahabi: "al-Dhahabi",
  hakim: "al-Hakim",
  haythami: "al-Haythami",
  "ibn-baz": "Ibn Baz",
  iraqi: "al-'Iraqi",
  mundhiri: "al-Mundhiri",
  muslim: "Muslim",
  nawawi: "al-Nawawi",
  "salim-hilali": "Salim al-Hilali",
  "shuayb-arnaut": "Shuaib Al Arnaut",
  tirmidhi: "al-Tirmidhi",
  "zubair-ali-zai": "Zubair Ali Zai",
};

/** The hadith data set writes its verdicts as Arabic terms in Latin letters. */
const TERMS: Record<string, string[]> = {
  Daif: ["ضعيف"],
  Hasan: ["حسن"],
  Isnaad: ["إسناده", "الإسناد"],
  Lighairihi: ["لغيره"],
  Maqtu: ["مقطوع"],
  Mauquf: ["موقوف"],
  Mawdu: ["موضوع"],
  Muquf: ["موقوف"],
  Sahih: ["صحيح"],
  Shadh: ["شاذ"],
};

const IN_SAHIH = "أخرجه في صحيحه";

function verdictAgrees(verdict: string, { grade, basis }: ReferenceGrade): boolean {
  if (grade === null) return verdict === IN_SAHIH;

  const ours = bareWordsOf(verdict);
  const theirs = bareWordsOf(grade);
  if (basis !== "dataset") return ours.length > 0 && theirs.join(" ").includes(ours.join(" "));
  return (
    ours.length === theirs.length &&
    theirs.every((term, place) => TERMS[term]?.includes(ours[place] ?? ""))
  );
}

function checkGrading(subject: string, ours: GradingRecord, theirs: ReferenceGrade): string[] {
  const secondHand = theirs.basis === "reported_by_adhkar_source";
  return [
    ...compareValue(`${subject}, grade`, ours.grade, theirs.class),
    ...compareValue(`${subject}, second-hand`, ours.secondHand, secondHand),
    ...(verdictAgrees(ours.verdict.ar, theirs)
      ? []
      : [`${subject}, verdict: "${ours.verdict.ar}" is not "${theirs.grade ?? IN_SAHIH}"`]),
  ];
}

export function checkGradings(
  hadithId: string,
  gradings: GradingRecord[],
  grades: ReferenceGrade[],
): string[] {
  // These appear to be al-Albani's grades, repeated under the names of the editions' editors.
  const unmatched = grades.filter(({ basis }) => basis !== "dataset_doubtful_attribution");

  const problems = gradings.flatMap((ours) => {
    const subject = `${hadithId}, ${ours.grader}`;
    const place = unmatched.findIndex(({ grader }) => grader === REFERENCE_NAMES[ours.grader]);
    const [theirs] = place < 0 ? [] : unmatched.splice(place, 1);
    return theirs ? checkGrading(subject, ours, theirs) : [`${subject}: not in the reference`];
  });
  return [...problems, ...unmatched.map(({ grader }) => `${hadithId}: omits ${grader}'s grading`)];
}
