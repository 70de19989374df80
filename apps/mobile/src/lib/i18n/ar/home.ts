import type { InArabic } from "../catalogue";
import type { home as english } from "../en/home";

export const home: InArabic<typeof english> = {
  welcome: {
    tagline: "رفيقك في قضاء ما فات من صيام وصلاة، يومًا بعد يوم.",
    privateTitle: "سجلاتك تبقى على هذا الهاتف",
    privateText: "بلا حساب، ولا يُرسَل شيء عبر الإنترنت.",
    remindTitle: "تذكيرات لطيفة",
    remindText: "للقضاء ورمضان والزكاة في الأوقات التي تناسبك، وتحتاج إلى إذنك.",
    skip: "تخطي",
  },
  home: {
    makeUps: "القضاء",
    tapToMakeUp: "لمسة على الصلاة تسجّل قضاءها.",
    madeUpDay: "قضيت صلوات يوم",
    madeUpFast: "قضيت صيام يوم",
    nextZakat: "الزكاة القادمة",
    zakatOverdue: "زكاة متأخرة",
    nothingOwed: "لا شيء للقضاء",
    notSet: "لم تُحدَّد",
    nextReminder: "التذكير القادم",
    noReminder: "لا يوجد",
  },
};
