import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';

/**
 * Returns the tab to highlight and the function that selects one. Navigation renders synchronously
 * and may mount a whole stack, so a tap highlights its tab first and navigates in a later render.
 */
export function useTabSelection({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>): [number, (index: number) => void] {
  const [tap, setTap] = useState<{ index: number } | null>(null);
  // A change of `state` completes the last tap, after which `state` decides the highlight.
  const [completed, setCompleted] = useState({ state, tap });
  if (state !== completed.state) setCompleted({ state, tap });
  const deferredTap = useDeferredValue(tap);

  const openTab = useEffectEvent((index: number) => {
    const route = state.routes[index];
    // The focused tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  });
  useEffect(() => {
    if (deferredTap) openTab(deferredTap.index);
  }, [deferredTap]);

  const selectTab = (index: number): void => setTap({ index });
  return [tap && tap !== completed.tap ? tap.index : state.index, selectTab];
}
