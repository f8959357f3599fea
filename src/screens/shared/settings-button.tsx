import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/icon-button';
import { ROUTES } from '../routes';

export function SettingsButton(): ReactElement {
  return (
    <IconButton
      outlined
      icon={Settings}
      label="Settings"
      onPress={() => router.navigate(ROUTES.settings)}
    />
  );
}
