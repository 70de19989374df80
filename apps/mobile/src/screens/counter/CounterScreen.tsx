import { useEffect, useState, type ReactElement } from "react";

import { CounterPad } from "@/components/counter/CounterPad";
import { Button, IconButton } from "@/components/kit/Button";
import { Chips } from "@/components/kit/Choices";
import { Screen } from "@/components/kit/Screen";
import { Row } from "@/components/kit/Stack";
import { useOverlays } from "@/components/overlays/overlay-store";
import { useWording } from "@/lib/i18n/useWording";
import type { Ledger } from "@/lib/rules/ledger";
import type { Counter } from "@/lib/rules/records";
import { addToCounter, counterById, FREE_COUNTER, resetCounter } from "@/lib/rules/tallies";
import { useLedger, useRuntime } from "@/lib/store/hooks";
import { usePerform } from "@/screens/usePerform";

import { CounterSheet } from "./CounterSheet";

function counterIn({ counters }: Ledger, id: string): Counter {
  return counterById(counters, id) ?? FREE_COUNTER;
}

/** Only this follows the count, so that a tap draws nothing else. */
function LivePad({ id, name }: { id: string; name: string }): ReactElement {
  const { number } = useWording();
  const { announce } = useOverlays();
  const { store, services } = useRuntime();
  const counter = useLedger((ledger) => counterIn(ledger, id));

  async function tap(): Promise<void> {
    await store.act(addToCounter(id, 1));
    const { count, target } = counterIn(store.getState().ledger, id);
    services.system.vibrate(target && count % target === 0 ? "success" : "tick");
    announce(number(count));
  }

  return <CounterPad name={name} count={counter.count} target={counter.target} onPress={tap} />;
}

export function CounterScreen(): ReactElement {
  const { t } = useWording();
  const { open } = useOverlays();
  const { store, services } = useRuntime();
  const perform = usePerform({ counting: true });
  const [chosen, setChosen] = useState(FREE_COUNTER.id);
  const names = useLedger(
    ({ counters }) =>
      new Map([FREE_COUNTER, ...counters].map((counter) => [counter.id, counter.name])),
  );
  useEffect(() => services.system.keepAwake(), [services]);

  const id = names.has(chosen) ? chosen : FREE_COUNTER.id;
  const nameOf = (counterId: string): string => names.get(counterId) || t("counter.free");
  const current = (): Counter => counterIn(store.getState().ledger, id);
  const edit = (counter?: Counter): void =>
    void open(<CounterSheet counter={counter} onSaved={setChosen} />);

  function reset(): void {
    const { count } = current();
    // A second reset must not take the place of the first one's Undo.
    if (count === 0) return;
    // Adding the old count back keeps any taps made since the reset.
    void perform(resetCounter(id), { text: t("counter.wasReset"), undo: addToCounter(id, count) });
  }

  return (
    <Screen
      pushed
      title={t("counter.title")}
      actions={<IconButton look="solid" icon="add" label={t("counter.add")} onPress={edit} />}
    >
      <LivePad id={id} name={nameOf(id)} />
      <Row wrap>
        <Button
          grow
          look="outline"
          icon="remove"
          label={t("counter.minus")}
          onPress={() => store.act(addToCounter(id, -1))}
        />
        <Button grow look="outline" icon="refresh" label={t("counter.reset")} onPress={reset} />
        <Button
          grow
          look="outline"
          icon="create-outline"
          label={t("counter.edit")}
          onPress={() => edit(current())}
        />
      </Row>
      {names.size > 1 && (
        <Chips
          label={t("counter.saved")}
          options={[...names.keys()]}
          nameOf={nameOf}
          value={id}
          onChoose={setChosen}
        />
      )}
    </Screen>
  );
}
