import { useRef, useState } from "react";

/** Wraps `action` so that a call is ignored while an earlier one is still running. */
export function useBusyAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
): [isBusy: boolean, runAction: (...actionArguments: Arguments) => Promise<void>] {
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isBusyRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      await action(...actionArguments);
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return [isBusy, runAction];
}
