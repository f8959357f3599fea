import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Sheet } from '@/components/sheet';
import { ColorDot } from '@/components/swatch/color-dot';
import { Text } from '@/components/text';
import { hasFilter, listPigmentCodesByUse } from '@/domain/catalog/paint-filters';
import { comparePigmentCodes, getPigmentName } from '@/domain/catalog/pigment-names';
import { formatPaintCount } from '../../shared/format-paint-count';
import { FILTER_GROUPS, type FilterOption } from './filter-options';
import type { PaintQuery } from './use-paint-query';

const COMMON_PIGMENT_COUNT = 11;

interface FilterGroupProps {
  title: string;
  options: readonly (FilterOption & { label?: string })[];
  query: PaintQuery;
  children?: ReactNode;
}

function FilterGroup({ title, options, query, children }: FilterGroupProps): ReactElement {
  return (
    <View className="gap-1">
      <Text role="heading" variant="labelStrong">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {options.map(({ key, value, hex, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            checked={hasFilter(query.filters, { key, value })}
            leading={hex && <ColorDot hex={hex} />}
            onPress={() => query.toggleFilter({ key, value })}
          />
        ))}
        {children}
      </View>
    </View>
  );
}

function PigmentFilterGroup({ query }: { query: PaintQuery }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const codes = listPigmentCodesByUse(query.allPaints);
  const options = codes
    .filter(
      (value, rank) =>
        isExpanded ||
        rank < COMMON_PIGMENT_COUNT ||
        hasFilter(query.filters, { key: 'pigment', value }),
    )
    .sort(comparePigmentCodes)
    .map((code) => ({
      key: 'pigment' as const,
      value: code,
      title: code,
      label: [code, getPigmentName(code)].filter(Boolean).join(', '),
    }));

  return (
    <FilterGroup title="Pigment code" options={options} query={query}>
      {!isExpanded && (
        <Chip
          title={`All ${codes.length} pigments`}
          trailingIcon={ChevronDown}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </FilterGroup>
  );
}

interface FilterSheetProps {
  visible: boolean;
  query: PaintQuery;
  onClose: () => void;
}

export function FilterSheet({ visible, query, onClose }: FilterSheetProps): ReactElement {
  const resultCount = query.results.length;
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        title="Clear"
        label="Clear filters"
        variant="secondary"
        disabled={query.filters.length === 0}
        onPress={query.clearFilters}
        className="grow"
      />
      <View aria-live="polite" className="max-w-full grow-[4]">
        <Button
          title={resultCount === 0 ? 'No paints match' : `Show ${formatPaintCount(resultCount)}`}
          disabled={resultCount === 0}
          onPress={onClose}
        />
      </View>
    </View>
  );

  return (
    <Sheet visible={visible} title="Filters" onClose={onClose} footer={footer}>
      {FILTER_GROUPS.map((group) => (
        <FilterGroup key={group.title} {...group} query={query} />
      ))}
      <PigmentFilterGroup query={query} />
    </Sheet>
  );
}
