import { existsSync } from "node:fs";

import articleHadiths from "@/assets/content/article-hadiths.json";
import supplicationHadiths from "@/assets/content/supplication-hadiths.json";
import supplications from "@/assets/content/supplications.json";
import type { HadithRecord, SupplicationRecord } from "@/lib/content/types";

import { checkArticles } from "./articles";
import { checkHadith } from "./hadiths";
import { readReference } from "./reference";
import { SETTLED_VOWELS } from "./settled-vowels";
import { checkSupplications } from "./supplications";

const folder = process.argv[2];
if (!folder || !existsSync(folder)) {
  if (folder) console.error(`There is no folder ${folder}.`);
  console.error("Usage: npm run verify:content -- <reference folder>");
  process.exit(2);
}

const reference = readReference(folder);
const hadiths = [...supplicationHadiths, ...articleHadiths] as HadithRecord[];
const problems = [
  ...checkSupplications(supplications as SupplicationRecord[], reference),
  ...hadiths.flatMap((hadith) => checkHadith(hadith, reference)),
  ...checkArticles(folder),
];

for (const { subject, ours, theirs, reason } of SETTLED_VOWELS) {
  console.log(`Settled in ${subject}: we have ${ours}, the reference has ${theirs}. ${reason}`);
}

if (problems.length > 0) {
  console.error(problems.join("\n"));
  console.error(`The content differs from the reference. Problems: ${problems.length}.`);
  process.exitCode = 1;
} else {
  console.log(
    `${supplications.length} supplications, ${hadiths.length} narrations and the articles' sources agree with the reference.`,
  );
}
