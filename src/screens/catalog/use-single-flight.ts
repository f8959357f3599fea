import { useRef } from 'react';

/** Wraps `action` so that a call made while it is still running is ignored, as in a double tap. */
export function useSingleFlight<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  const isRunningRef = useRef(false);
  return async (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
    }
  };
}
