import { useRef, useState } from 'react';

/** Wraps `action` so that a call is ignored while the promise of an earlier one is pending. */
export function useExclusiveAction(
  action: () => unknown,
): [runAction: () => Promise<void>, isPending: boolean] {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction() {
    if (isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    await result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return [runAction, isPending];
}
