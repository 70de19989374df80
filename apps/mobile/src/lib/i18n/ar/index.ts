import { backup } from "./backup";
import { basics } from "./basics";
import { excused } from "./excused";
import { fasts } from "./fasts";
import { home } from "./home";
import { prayers } from "./prayers";
import { ramadan } from "./ramadan";
import { reference } from "./reference";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { supplications } from "./supplications";
import { zakat } from "./zakat";

export const ar = {
  ...backup,
  ...basics,
  ...excused,
  ...fasts,
  ...home,
  ...prayers,
  ...ramadan,
  ...reference,
  ...reminders,
  ...settings,
  ...supplications,
  ...zakat,
};
