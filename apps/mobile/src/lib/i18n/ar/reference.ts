import type { InArabic } from "../catalogue";
import type { reference as english } from "../en/reference";

export const reference: InArabic<typeof english> = {
  reference: {
    title: "أحكام قضاء الصيام",
    subtitle: "أجوبة مختصرة مع أدلتها",
    search: "بحث",
    example: "مثل: الفدية، النية، السفر",
    nothingTitle: "لا نتائج",
    nothingText: "يمكن البحث بكلمة أقصر أو تصفّح الموضوعات.",
    showAll: "عرض كل الموضوعات",
    answer: "الخلاصة",
    evidence: "الأدلة",
    differences: "مواضع الخلاف",
    source: "المصدر: {{books}}",
  },
  hadith: {
    narrator: "الراوي: {{name}}",
    verse: "سورة {{name}}، الآية {{first, digits}}",
    verses: "سورة {{name}}، من الآية {{first, digits}} إلى {{last, digits}}",
    gradings: "أحكام المحدّثين",
    context: "السياق",
    secondHand: "منقول عنه بواسطة",
    sayingOf: {
      companion: "موقوف على صحابي",
      successor: "من قول تابعي",
    },
    notProphets: "هذه الرواية غير مرفوعة إلى النبي صلى الله عليه وسلم.",
    standings: {
      sound: "حديث صحيح",
      good: "حديث حسن",
      weak: "حديث ضعيف",
      disputed: "مختلف في ثبوته",
      ungraded: "بلا حكم",
    },
    meanings: {
      inSahih: "أُخرج في أحد الصحيحين.",
      sound: "صححه كل من نُقل حكمه أدناه.",
      good: "قبِله كل من نُقل حكمه أدناه، وهذه أدنى درجاته عندهم.",
      weak: "لم يقبله أحد ممن نُقل حكمه أدناه.",
      disputed: "قبِله بعض المحدّثين وردّه بعضهم، وأحكامهم مذكورة أدناه.",
      ungraded: "ليس في مصادر وفاء حكم عليه.",
    },
    grades: {
      sound: "صحيح",
      good: "حسن",
      weak: "ضعيف",
      fabricated: "موضوع",
      other: "غير ذلك",
    },
  },
};
