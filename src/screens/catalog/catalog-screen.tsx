import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { COLLECTIONS } from '@/domain/catalog/collections';
import { hasFilter } from '@/domain/catalog/paint-filters';
import type { Paint } from '@/domain/paint';
import type { Palette } from '@/domain/palette';
import { usePaints } from '@/hooks/use-paints';
import { useActivePalette } from '@/hooks/use-palettes';
import { getCustomPaintHref, getPaintHref } from '../routes';
import { formatPaintCount } from '../shared/format-paint-count';
import { QueryFallback } from '../shared/query-fallback';
import { SettingsButton } from '../shared/settings-button';
import { PaintBrowser } from './browser/paint-browser';
import { PaintRow } from './browser/paint-row';
import { usePaintQuery, type PaintQuery } from './browser/use-paint-query';
import { CollectionBanner, CollectionCarousel } from './collections';
import { getPaletteStatus } from './paint-text';

const SCREEN_TITLE = 'Catalogue';

function openCustomPaintForm(): void {
  router.navigate(getCustomPaintHref({}));
}

function openPaint(paint: Paint): void {
  router.navigate(getPaintHref(paint.id));
}

/** Every collection while nothing narrows the list, or the one collection that is selected. */
function CatalogListHeader({ query }: { query: PaintQuery }): ReactElement | null {
  const { allPaints, filters, isRanked, toggleFilter } = query;
  if (isRanked) return null;
  if (filters.length === 0) {
    return (
      <CollectionCarousel
        paints={allPaints}
        onSelect={(value) => toggleFilter({ key: 'collection', value })}
      />
    );
  }
  const collections = COLLECTIONS.filter(({ name }) =>
    hasFilter(filters, { key: 'collection', value: name }),
  );
  if (collections.length !== 1) return null;
  return <CollectionBanner collection={collections[0]} paints={allPaints} />;
}

interface CatalogProps {
  paints: readonly Paint[];
  activePalette: Palette | null;
}

function Catalog({ paints, activePalette }: CatalogProps): ReactElement {
  const query = usePaintQuery(paints);
  const resultCount = query.results.length;
  const totalText = formatPaintCount(paints.length);

  return (
    <Screen
      title={SCREEN_TITLE}
      subtitle={resultCount === paints.length ? totalText : `${resultCount} of ${totalText}`}
      scrolls={false}
      actions={
        <>
          <IconButton icon={Plus} label="New custom paint" outlined onPress={openCustomPaintForm} />
          <SettingsButton />
        </>
      }
    >
      <PaintBrowser
        query={query}
        header={<CatalogListHeader query={query} />}
        onCreateCustomPaint={openCustomPaintForm}
        renderPaint={(paint) => (
          <PaintRow
            paint={paint}
            status={getPaletteStatus(paint, activePalette)}
            onSelect={openPaint}
          />
        )}
      />
    </Screen>
  );
}

export function CatalogScreen(): ReactElement {
  const paintsQuery = usePaints();
  const activePaletteQuery = useActivePalette();
  if (!paintsQuery.data || activePaletteQuery.data === undefined) {
    return (
      <Screen title={SCREEN_TITLE} actions={<SettingsButton />}>
        <QueryFallback queries={[paintsQuery, activePaletteQuery]} subject="the catalogue" />
      </Screen>
    );
  }
  return <Catalog paints={paintsQuery.data} activePalette={activePaletteQuery.data} />;
}
