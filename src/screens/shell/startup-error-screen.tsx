import type { ReactElement } from 'react';
import { RecoveryScreen } from './recovery-screen';

const NEWER_DATABASE_TEXT = {
  title: 'Update the app to carry on',
  message:
    'Your palettes and recipes were saved by a newer version of the app. They are untouched, and will open once you update.',
};
const OPEN_FAILURE_TEXT = {
  title: 'Couldn’t open your palettes',
  message: 'Nothing has been changed or deleted. If your phone is full, free some space and retry.',
};

interface StartupErrorScreenProps {
  isNewerDatabase: boolean;
  onRetry: () => void;
}

export function StartupErrorScreen({
  isNewerDatabase,
  onRetry,
}: StartupErrorScreenProps): ReactElement {
  return (
    <RecoveryScreen
      {...(isNewerDatabase ? NEWER_DATABASE_TEXT : OPEN_FAILURE_TEXT)}
      onRetry={onRetry}
    />
  );
}
