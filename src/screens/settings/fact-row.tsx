import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

interface FactRowProps {
  title: string;
  icon?: LucideIcon;
  children: string;
}

/** A titled paragraph for a RowGroup. */
export function FactRow({ title, icon, children }: FactRowProps): ReactElement {
  return (
    <View accessible className="flex-row gap-3 py-3.5">
      {icon && <Icon icon={icon} />}
      <View className="flex-1 gap-0.5">
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="note" tone="muted">
          {children}
        </Text>
      </View>
    </View>
  );
}
