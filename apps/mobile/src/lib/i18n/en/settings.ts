export const settings = {
  settings: {
    subtitle: "Tools, settings and your data",
    allReminders: "All reminders",
    ramadanTime: "Ramadan confirmation",
    discreet: "Discreet notifications",
    discreetText: "They show no count and no subject.",
    appearance: "Language and look",
    language: "Language",
    languages: {
      ar: "العربية",
      en: "English",
    },
    digits: "Digits",
    digitStyles: {
      arabic: "١٢٣",
      latin: "123",
    },
    theme: "Theme",
    themes: {
      system: "System",
      light: "Light",
      dark: "Dark",
    },
    fontSize: "Font size",
    percent: "{{percent, number}}%",
    worship: "Calendar and worship",
    hijriOffset: "Hijri date offset",
    todayIs: "Today is {{date}}",
    witr: "Count Witr",
    witrText: "A sixth counter. Turning it off keeps its records.",
    hideDisputed: "Hide disputed supplications",
    hideDisputedText: "Those whose narration the graders disagree on.",
    data: "Your data",
    deleteAll: "Delete all data",
    deleteTitle: "Delete all data?",
    deleteText:
      "Every record, setting and reminder on this phone will be removed. Only a backup that you exported can bring them back.",
    deleteConfirm: "Delete everything",
    deleteFailed: "Not everything was deleted",
    deleteFailedText: "Some data or reminders may still be on this phone.",
  },
  about: {
    title: "About Wafa",
    version: "Version {{version}}",
    meaning:
      "Wafa means paying what one owes. It keeps the count, so that you don't have to carry it.",
    privacy:
      "Wafa has no account and never goes online. A backup that you export is the only way to move your records to a new phone.",
    reviewTitle: "Not reviewed by a scholar",
    reviewText:
      "Translations and summaries are model-written (by an AI) and have not been reviewed by a scholar. Wafa keeps records and gives no ruling.",
    credits: "Sources and credits",
    recitationTitle: "Recitation",
    recitationText:
      "Recitation by Muhammad Jumah for OpenDua. Licensed under CC BY 4.0. One recording is cut into three, for al-Ikhlas, al-Falaq and al-Nas.",
    supplicationsTitle: "Supplications",
    supplicationsText:
      "The morning and evening sets follow Morning and Evening Adhkar DB, © 2024 Seen Arabic (MIT licence), which draws on al-Qahtani's Hisn al-Muslim.",
    narrationsTitle: "Narrations and books",
    narrationsText:
      "Narrations, numbers and gradings follow hadith-api (fawazahmed0, through HsnSaboor's hadith-api-toon), hadith-json (AhmedBaset) and classical texts digitised by OpenITI (CC BY-NC-SA 4.0).",
    fontsTitle: "Type and icons",
    fontsText:
      "Amiri and IBM Plex Sans Arabic (SIL Open Font License), and Ionicons (MIT licence).",
    quranTitle: "The Qur'an",
    quranText: "Verses are from the Tanzil Project's simple text.",
  },
};
