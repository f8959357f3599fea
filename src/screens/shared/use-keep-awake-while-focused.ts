import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

/** Screens stay mounted behind other tabs, so `useKeepAwake` would never let the phone sleep. */
export function useKeepAwakeWhileFocused(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      // The system may refuse; the screen then dims as usual.
      const activation = activateKeepAwakeAsync(tag);
      activation.catch(() => undefined);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    }, [tag]),
  );
}
