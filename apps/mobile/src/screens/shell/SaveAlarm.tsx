import type { ReactElement, ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/kit/Button";
import { Notice } from "@/components/kit/Notice";
import { Column } from "@/components/kit/Stack";
import { useWording } from "@/lib/i18n/useWording";
import { useLedgerState, useRuntime } from "@/lib/store/hooks";
import { space } from "@/theme/scales";

/** Stands above every screen for as long as a change has not reached storage. */
export function SaveAlarm({ children }: { children: ReactNode }): ReactElement {
  const { t } = useWording();
  const { store } = useRuntime();
  const failed = useLedgerState(({ saveFailed }) => saveFailed);
  const insets = useSafeAreaInsets();
  return (
    <>
      {failed && (
        <Column style={{ padding: space.sm, marginTop: insets.top }}>
          <Notice
            look="alert"
            icon="alert-circle-outline"
            title={t("trouble.saveTitle")}
            caption={t("trouble.saveText")}
          >
            <Button grow look="outline" label={t("common.retry")} onPress={store.save} />
          </Notice>
        </Column>
      )}
      <SafeAreaInsetsContext value={failed ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
