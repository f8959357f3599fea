import { selectionAsync } from 'expo-haptics';

/** The tick that marks a slider step or a pick-up. A device without haptics stays silent. */
export function playHapticTick(): void {
  selectionAsync().catch(() => undefined);
}
