import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ThemeProvider } from '@/components/theme/theme-provider';
import { ToastProvider } from '@/components/toast';
import { ScreenStack } from './screen-stack';
import { useAppearance } from './use-appearance';

export function RootLayout(): ReactElement {
  const colorScheme = useAppearance();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ToastProvider>
        <ScreenStack />
      </ToastProvider>
    </ThemeProvider>
  );
}
