import type { InArabic } from "../catalogue";
import type { reminders as english } from "../en/reminders";

export const reminders: InArabic<typeof english> = {
  reminders: {
    title: "التذكيرات",
    subtitle: "فتح وفاء من حين لآخر يجدّد جدولتها",
    reminder: "التذكير",
    offer: "هل يفيدك تذكير بالقضاء؟",
    setOne: "ضبط تذكير",
    modes: {
      off: "متوقف",
      weekdays: "أسبوعي",
      dates: "بتواريخ",
    },
    weekdays: "أيام الأسبوع",
    days: "الأيام",
    everyDay: "كل يوم",
    eveningBefore: "في مساء اليوم السابق",
    eveningBeforeText: "لأن نية صيام القضاء تكون قبل الفجر.",
    coming: "التذكيرات القادمة",
    none: "لا تذكيرات قادمة.",
    isOff: "هذا التذكير متوقف، ويعمل عند اختيار «أسبوعي» أو «بتواريخ».",
    noDayChosen: "لا تذكير بعد. يلزم اختيار يوم ووقت لم يمضيا.",
    nothingOwed: "لا يصل هذا التذكير ما لم يكن هناك ما يُقضى.",
    test: "إرسال إشعار تجريبي",
    testSent: "سيصل الإشعار خلال ثوانٍ.",
    about: {
      fastMakeup: "يذكّرك بعدد الأيام المتبقية",
      prayerMakeup: "يصل ما دامت هناك صلوات للقضاء",
      prayerLog: "لا يصل إذا اكتمل تسجيل اليوم",
      ramadanConfirm: "سؤال عن الصيام في كل يوم من رمضان",
      zakat: "قبل الموعد وفي يومه",
      morning: "كل صباح",
      evening: "كل مساء",
    },
  },
  permission: {
    title: "الإشعارات متوقفة",
    text: "كل شيء يعمل، لكن التذكيرات لن تصلك.",
    allow: "السماح بالتذكيرات",
    openSettings: "فتح الإعدادات",
    lateTitle: "قد تتأخر التذكيرات",
    lateText: "بدون إذن «المنبّهات والتذكيرات» قد يؤخرها أندرويد إلى ساعة.",
    allowExact: "السماح بالتوقيت الدقيق",
    pausedTitle: "أندرويد يوقف التطبيقات غير المستخدمة",
    pausedText:
      "تتوقف التذكيرات إن لم يُفتح التطبيق بضعة أشهر. لتفادي ذلك يلزم تعطيل خيار إيقاف التطبيق عند عدم استخدامه.",
    openAppInfo: "فتح معلومات التطبيق",
    failedTitle: "تعذّر ضبط بعض التذكيرات",
    failedText: "يعيد وفاء المحاولة عند كل فتح.",
  },
};
