import type { Language, Settings } from "./records";
import type { Rule } from "./rule";

export function firstRunLanguage(deviceLanguage: string | null): Language {
  return deviceLanguage === "en" ? "en" : "ar";
}

export function changeSettings(changes: Partial<Settings>): Rule {
  return (ledger) => ({ ...ledger, settings: { ...ledger.settings, ...changes } });
}
