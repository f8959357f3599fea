import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import type { Paint } from '@/domain/paint';
import { formatPaintCount } from '../../shared/format-paint-count';
import { FilterBar } from './filter-bar';
import { FilterSheet } from './filter-sheet';
import { createListItems, type ListItem } from './list-items';
import { NoResults } from './no-results';
import type { PaintQuery } from './use-paint-query';

const CONTENT_STYLE = { paddingBottom: 12 };
/** New results replace the old ones, so there is no visible row to hold in position. */
const MAINTAIN_POSITION = { disabled: true };

function SectionHeading({
  title,
  paintCount,
}: {
  title: string;
  paintCount: number;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-5 pb-2 pt-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      <Text variant="caption" tone="muted" tabular>
        {formatPaintCount(paintCount)}
      </Text>
    </View>
  );
}

interface PaintBrowserProps {
  query: PaintQuery;
  /** Scrolls with the list, above the first paint. */
  header?: ReactElement;
  renderPaint: (paint: Paint) => ReactElement;
  onCreateCustomPaint: () => void;
}

/** The search field, filters and virtualized list that the Catalogue and picker mode share. */
export function PaintBrowser({
  query,
  header,
  renderPaint,
  onCreateCustomPaint,
}: PaintBrowserProps): ReactElement {
  const { searchText, filters, results, isRanked } = query;
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const items = useMemo(() => createListItems(results, isRanked), [results, isRanked]);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, filters]);

  function openFilterSheet(): void {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  }

  return (
    <>
      <View className="flex-row items-center gap-2 px-5">
        <SearchField
          label="Name, brand or pigment"
          value={searchText}
          onChangeText={query.setSearchText}
          className="flex-1"
        />
        <IconButton icon={SlidersHorizontal} label="Filters" outlined onPress={openFilterSheet} />
      </View>
      <FilterBar query={query} />
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === 'paint' ? (
            renderPaint(item.paint)
          ) : (
            <SectionHeading title={item.title} paintCount={item.paintCount} />
          )
        }
        ListHeaderComponent={items.length > 0 ? header : null}
        ListEmptyComponent={<NoResults query={query} onCreateCustomPaint={onCreateCustomPaint} />}
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <FilterSheet
        visible={isFilterSheetOpen}
        query={query}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </>
  );
}
