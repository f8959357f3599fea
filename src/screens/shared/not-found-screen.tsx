import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { navigateBack } from '../routes';

/** `subject` is a lower-case noun, such as "recipe". */
export function NotFoundScreen({ subject = 'page' }: { subject?: string }): ReactElement {
  return (
    <Screen title="Not found" onBack={navigateBack}>
      <EmptyState
        illustration="search"
        title={`This ${subject} isn’t here`}
        message="It may have been deleted, or the link may be incomplete."
        action={{ title: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
