type SettledVowels = { subject: string; ours: string; theirs: string; reason: string };

/** Words that we vowel differently from the reference on purpose. */
export const SETTLED_VOWELS: SettledVowels[] = [
  {
    subject: "supplication 24",
    ours: "وَنُورَهَا",
    theirs: "ونُوْرَهَا",
    reason: "Both read the same, and no other long vowel in the set carries a sukun.",
  },
  {
    subject: "tirmidhi:3388",
    ours: "فَالِجٍ",
    theirs: "فَالَجِ",
    reason: "The word for paralysis is falij, and as an indefinite genitive it takes tanwin.",
  },
  {
    subject: "bukhari:1959",
    ours: "أَقَضَوْا",
    theirs: "أَقْضَوْا",
    reason: "It is the question particle before qadaw: did they make it up?",
  },
  {
    subject: "muslim:1137",
    ours: "عَنِ",
    theirs: "عَنْ",
    reason: "The nun takes a kasra before the joining alif of Ibn.",
  },
];
