import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useThemeColors } from '@/components/theme/theme-provider';

/** A native stack whose screens draw their own headers. */
export function ScreenStack(): ReactElement {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        animation: isMotionReduced ? 'fade' : 'default',
        // iOS 26 otherwise swipes back from anywhere, which competes with sliders and the chart.
        fullScreenGestureEnabled: false,
      }}
    />
  );
}
