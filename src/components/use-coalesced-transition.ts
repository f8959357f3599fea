import { startTransition, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

/**
 * Returns a function, of constant identity, that calls `applyValue` in a transition, which yields
 * to input. Of the values that arrive before that transition commits, only the last is applied,
 * afterward. Starting a transition on each frame of a drag could restart a slow render forever.
 */
export function useCoalescedTransition<Value>(
  applyValue: (value: Value) => void,
): (value: Value) => void {
  const [transitionCount, setTransitionCount] = useState(0);
  const isRenderingRef = useRef(false);
  const queuedRef = useRef<{ value: Value } | null>(null);
  const applyValueRef = useRef(applyValue);
  useLayoutEffect(() => {
    applyValueRef.current = applyValue;
  });

  const submitValue = useCallback((value: Value) => {
    queuedRef.current = isRenderingRef.current ? { value } : null;
    if (isRenderingRef.current) return;
    isRenderingRef.current = true;
    startTransition(() => {
      setTransitionCount((count) => count + 1);
      applyValueRef.current(value);
    });
  }, []);

  useEffect(() => {
    isRenderingRef.current = false;
    if (queuedRef.current) submitValue(queuedRef.current.value);
  }, [submitValue, transitionCount]);

  return submitValue;
}
