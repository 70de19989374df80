import { useState, type ReactElement } from "react";

import { LinkRow } from "@/components/kit/SettingRow";
import { useClose, useOverlays } from "@/components/overlays/overlay-store";
import { ConfirmDialog } from "@/components/overlays/useConfirm";
import { useServices } from "@/lib/device/useServices";
import { useWording } from "@/lib/i18n/useWording";
import type { Time } from "@/lib/rules/calendar/zone";
import { useTheme } from "@/theme/useTheme";

type TimeRowProps = { label: string; value: Time; onChange(time: Time): void };

function TimeDialog({ label, value, onChange }: TimeRowProps): ReactElement {
  const { t, language } = useWording();
  const { scheme } = useTheme();
  const { View: Picker, hasOwnDialog } = useServices().timePicker;
  const close = useClose();
  const [draft, setDraft] = useState(value);

  function choose(time: Time): void {
    onChange(time);
    close();
  }

  const picker = (
    <Picker
      label={label}
      value={draft}
      language={language}
      dark={scheme === "dark"}
      onChange={hasOwnDialog ? choose : setDraft}
      onCancel={close}
    />
  );
  if (hasOwnDialog) return picker;
  return (
    <ConfirmDialog
      title={label}
      details={picker}
      yes={t("common.save")}
      onYes={() => onChange(draft)}
    />
  );
}

export function TimeRow(props: TimeRowProps): ReactElement {
  const { time } = useWording();
  const { open } = useOverlays();
  return (
    <LinkRow
      icon="time-outline"
      label={props.label}
      value={time(props.value)}
      onPress={() => open(<TimeDialog {...props} />)}
    />
  );
}
