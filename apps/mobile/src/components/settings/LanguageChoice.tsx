import type { ReactElement } from "react";

import { Segmented } from "@/components/kit/Choices";
import { useWording } from "@/lib/i18n/useWording";
import { LANGUAGES, type Language } from "@/lib/rules/records";

export function LanguageChoice({ onChoose }: { onChoose(language: Language): void }): ReactElement {
  const { t, language } = useWording();
  return (
    <Segmented
      label={t("settings.language")}
      options={LANGUAGES}
      nameOf={(code) => t(`settings.languages.${code}`)}
      value={language}
      onChoose={onChoose}
    />
  );
}
