import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { NewerDatabaseError } from '@/domain/newer-database-error';
import { LibraryContext } from '@/hooks/use-services';
import { StartupErrorScreen } from '@/screens/shell/startup-error-screen';
import type { Services } from '@/services/services';
import { useStartup } from './use-startup';

export interface AppProps {
  createServices: () => Promise<Services>;
}

/** Opens the library and provides it to `children`. The splash screen covers the wait. */
export function AppProviders({
  createServices,
  children,
}: AppProps & { children: ReactNode }): ReactElement | null {
  const [startup, retry] = useStartup(createServices);
  if (startup.status === 'opening') return null;
  if (startup.status === 'failed') {
    const isNewerDatabase = startup.error instanceof NewerDatabaseError;
    return <StartupErrorScreen isNewerDatabase={isNewerDatabase} onRetry={retry} />;
  }
  return (
    <LibraryContext value={startup.library}>
      <QueryClientProvider client={startup.queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </LibraryContext>
  );
}
