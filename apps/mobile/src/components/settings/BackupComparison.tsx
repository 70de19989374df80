import type { ReactElement } from "react";

import { Card } from "@/components/kit/Card";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import { pendingFasts } from "@/lib/rules/fasts/overview";
import type { Ledger } from "@/lib/rules/ledger";
import { sumOf } from "@/lib/rules/lists";
import { useTheme } from "@/theme/useTheme";

function Holdings({ title, ledger }: { title: string; ledger: Ledger | null }): ReactElement {
  const { t, number } = useWording();
  const { cramped } = useTheme();
  const totals = Object.values(ledger?.prayerTotals ?? {});
  const figures =
    ledger &&
    ([
      ["fastsLeft", pendingFasts(ledger.fastDebts)],
      ["fastsSettled", ledger.fastDebts.length - pendingFasts(ledger.fastDebts)],
      ["prayersLeft", sumOf(totals, ({ pending }) => pending)],
      ["prayersMadeUp", sumOf(totals, ({ madeUp }) => madeUp)],
      ["zakatDates", ledger.zakatDues.length],
    ] as const);

  return (
    <Card look="well" gap="sm" fill={!cramped} role="group" aria-label={title}>
      <Text variant="label" color="brand">
        {title}
      </Text>
      {figures?.map(([name, figure]) => (
        <Column key={name} accessible>
          <Text variant="caption" color="inkSoft">
            {t(`backup.figures.${name}`)}
          </Text>
          <Text variant="heading">{number(figure)}</Text>
        </Column>
      )) ?? <Text variant="note">{t("backup.unreadable")}</Text>}
    </Card>
  );
}

/** What a file holds, beside what it would replace. Stored data that cannot be read is null. */
export function BackupComparison({
  file,
  device,
}: {
  file: Ledger;
  device: Ledger | null;
}): ReactElement {
  const { t } = useWording();
  const Layout = useTheme().cramped ? Column : Row;
  return (
    <Layout gap="sm" align="stretch">
      <Holdings title={t("backup.inFile")} ledger={file} />
      <Holdings title={t("backup.onDevice")} ledger={device} />
    </Layout>
  );
}
