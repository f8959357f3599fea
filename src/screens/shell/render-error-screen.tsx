import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { RecoveryScreen } from './recovery-screen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="Your saved palettes, photos and recipes are safe."
      onRetry={retry}
    />
  );
}
