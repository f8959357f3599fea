import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextEntry } from './text-field';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField({
  label,
  value,
  onChangeText,
  className = '',
}: SearchFieldProps): ReactElement {
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-button border border-border bg-card pl-3 ${className}`}
    >
      <Icon icon={Search} size={18} tone="muted" />
      <TextEntry
        label={label}
        role="searchbox"
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 flex-1 py-2"
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" tone="muted" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
