import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Acts once on a value that a link carries, and clears it so that the same link works again. */
export function useLinkParameter<Value>(
  name: string,
  value: Value | undefined,
  onValue: (value: Value) => void,
): void {
  const act = useEffectEvent(onValue);
  useEffect(() => {
    if (value === undefined) return;
    act(value);
    router.setParams({ [name]: undefined });
  }, [name, value]);
}
