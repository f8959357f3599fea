import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { Confirmation } from '@/components/confirmation';
import { Sheet } from '@/components/sheet';

/**
 * Asks before any navigation removes the screen while `hasUnsavedEdits` is true. After a save,
 * navigate from an effect, so that the guard has already rendered with false.
 */
export function DiscardGuard({ hasUnsavedEdits }: { hasUnsavedEdits: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedEdits, ({ data }) => setBlockedAction(data.action));

  function discardEdits(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Sheet
      visible={blockedAction !== null}
      title="Discard your changes?"
      onClose={() => setBlockedAction(null)}
    >
      <Confirmation
        message="What you have entered here hasn’t been saved."
        confirmTitle="Discard"
        cancelTitle="Keep editing"
        onConfirm={discardEdits}
        onCancel={() => setBlockedAction(null)}
      />
    </Sheet>
  );
}
