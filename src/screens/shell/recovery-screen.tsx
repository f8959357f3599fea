import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, useColorScheme } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { ThemeProvider } from '@/components/theme/theme-provider';

interface RecoveryScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Needs no provider, because it is shown when the app's own providers have failed. */
export function RecoveryScreen({ title, message, onRetry }: RecoveryScreenProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider colorScheme={colorScheme}>
      <ScrollView className="bg-background" contentContainerClassName="grow py-16">
        <EmptyState
          illustration="error"
          title={title}
          message={message}
          action={{ title: 'Retry', onPress: onRetry }}
        />
      </ScrollView>
    </ThemeProvider>
  );
}
