import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextEntry } from './text-field';

/** Above this text scale a long placeholder would be cut off, so one word replaces it. */
const MAX_LABEL_PLACEHOLDER_SCALE = 1.15;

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
  const { fontScale } = useWindowDimensions();
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-button border border-border bg-card pl-3 ${className}`}
    >
      <Icon icon={Search} size={18} tone="muted" />
      <TextEntry
        label={label}
        role="searchbox"
        placeholder={fontScale > MAX_LABEL_PLACEHOLDER_SCALE ? 'Search' : label}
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
