import type { InArabic } from "../catalogue";
import type { settings as english } from "../en/settings";

export const settings: InArabic<typeof english> = {
  settings: {
    subtitle: "الأدوات والإعدادات وبياناتك",
    allReminders: "كل التذكيرات",
    ramadanTime: "وقت تأكيد صيام رمضان",
    discreet: "إشعارات بلا تفاصيل",
    discreetText: "لا يظهر فيها عدد ولا موضوع.",
    appearance: "اللغة والمظهر",
    language: "اللغة",
    languages: {
      ar: "العربية",
      en: "English",
    },
    digits: "الأرقام",
    digitStyles: {
      arabic: "١٢٣",
      latin: "123",
    },
    theme: "المظهر",
    themes: {
      system: "تلقائي",
      light: "فاتح",
      dark: "داكن",
    },
    fontSize: "حجم الخط",
    percent: "{{percent, number}}٪",
    worship: "التقويم والعبادات",
    hijriOffset: "تعديل التاريخ الهجري",
    todayIs: "اليوم {{date}}",
    witr: "احتساب الوتر",
    witrText: "عدّاد سادس، وإيقافه لا يحذف سجلاته.",
    hideDisputed: "إخفاء الأذكار المختلف في ثبوتها",
    hideDisputedText: "وهي التي اختلف المحدّثون في الحكم على حديثها.",
    data: "بياناتك",
    deleteAll: "حذف كل البيانات",
    deleteTitle: "حذف كل البيانات؟",
    deleteText:
      "ستُحذف كل السجلات والإعدادات والتذكيرات من هذا الهاتف، ولا يمكن استرجاعها إلا من نسخة احتياطية.",
    deleteConfirm: "حذف كل شيء",
    deleteFailed: "لم يكتمل الحذف",
    deleteFailedText: "قد يكون بعض البيانات أو التذكيرات باقيًا على الهاتف.",
  },
  about: {
    title: "عن وفاء",
    version: "الإصدار {{version}}",
    meaning: "الوفاء أداء ما في الذمة. يحفظ وفاء العدد عنك، ويبقى لك الأداء.",
    privacy:
      "لا حساب في وفاء ولا اتصال بالإنترنت، والنسخة الاحتياطية هي السبيل الوحيد لنقل سجلاتك إلى هاتف جديد.",
    reviewTitle: "لم يراجعه عالم",
    reviewText: "الترجمات والملخصات كتبها نموذج ذكاء اصطناعي ولم يراجعها عالم. وفاء يسجّل ولا يفتي.",
    credits: "المصادر والحقوق",
    recitationTitle: "التسجيلات الصوتية",
    recitationText:
      "بصوت Muhammad Jumah لمشروع OpenDua، بترخيص CC BY 4.0. قُسِّم تسجيل واحد إلى ثلاثة: الإخلاص والفلق والناس.",
    supplicationsTitle: "الأذكار",
    supplicationsText:
      "تتبع أذكار الصباح والمساء قائمة Morning and Evening Adhkar DB © 2024 Seen Arabic بترخيص MIT، وهي مستمدة من «حصن المسلم» للقحطاني.",
    narrationsTitle: "الأحاديث والكتب",
    narrationsText:
      "تتبع الأحاديث وأرقامها وأحكامها مشروع hadith-api لصاحبه fawazahmed0 عبر نسخة HsnSaboor، ومشروع hadith-json لصاحبه AhmedBaset، وكتب التراث التي رقمنها مشروع OpenITI بترخيص CC BY-NC-SA 4.0.",
    fontsTitle: "الخطوط والأيقونات",
    fontsText: "الخط الأميري وخط IBM Plex Sans Arabic بترخيص OFL، وأيقونات Ionicons بترخيص MIT.",
    quranTitle: "القرآن الكريم",
    quranText: "نص الآيات من مشروع تنزيل، بالرسم الإملائي.",
  },
};
