import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/chip';
import { ColorDot } from '@/components/swatch/color-dot';
import { getFilterOption, HUE_FAMILY_OPTIONS } from './filter-options';
import type { PaintQuery } from './use-paint-query';

/** The active filters as removable chips or, while there are none, a shortcut to each hue family. */
export function FilterBar({ query }: { query: PaintQuery }): ReactElement {
  const hasFilters = query.filters.length > 0;
  const options = hasFilters ? query.filters.map(getFilterOption) : HUE_FAMILY_OPTIONS;
  return (
    <View className="py-1">
      <ScrollView
        // Each of the two rows starts at its first chip.
        key={hasFilters ? 'filters' : 'shortcuts'}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {options.map(({ key, value, title, hex }) => (
          <Chip
            key={`${key}:${value}`}
            title={title}
            label={hasFilters ? `Remove filter ${title}` : `Show ${title}`}
            leading={hex && <ColorDot hex={hex} />}
            trailingIcon={hasFilters ? X : undefined}
            onPress={() => query.toggleFilter({ key, value })}
          />
        ))}
        {query.filters.length > 1 && <Chip title="Clear all" onPress={query.clearFilters} />}
      </ScrollView>
    </View>
  );
}
