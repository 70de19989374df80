export const home = {
  welcome: {
    tagline: "Keep count of the fasts and prayers you owe, and make them up one day at a time.",
    privateTitle: "Your records stay on this phone",
    privateText: "There is no account, and nothing is sent online.",
    remindTitle: "Gentle reminders",
    remindText: "For make-ups, Ramadan and Zakat, at times you choose. They need your permission.",
    skip: "Skip",
  },
  home: {
    makeUps: "To make up",
    tapToMakeUp: "Tap a prayer once you have made it up.",
    madeUpDay: "Made up a day of prayers",
    madeUpFast: "Made up a fast",
    nextZakat: "Next Zakat",
    zakatOverdue: "Zakat overdue",
    nothingOwed: "Nothing to make up",
    notSet: "Not set",
    nextReminder: "Next reminder",
    noReminder: "None",
  },
};
