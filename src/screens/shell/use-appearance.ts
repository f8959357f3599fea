import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as platformColorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { THEME_COLORS, type ColorScheme } from '@/components/theme/theme-colors';
import { useSetting } from '@/hooks/use-settings';

/** Returns the color scheme to draw in, and applies it to system pickers and the window. */
export function useAppearance(): ColorScheme {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => platformColorScheme.set(appearance), [appearance]);
  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[colorScheme].background);
  }, [colorScheme]);
  return colorScheme;
}
