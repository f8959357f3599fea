import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useShowToast } from '@/components/toast';
import { hasPaint } from '@/domain/catalog/palette-membership';
import type { Paint } from '@/domain/paint';
import { MAX_PALETTE_PAINT_COUNT, type Palette } from '@/domain/palette';
import { usePaints } from '@/hooks/use-paints';
import { useAddPalettePaints, usePalette } from '@/hooks/use-palettes';
import { getCustomPaintHref, navigateBack } from '../../routes';
import { DiscardGuard } from '../../shared/discard-guard';
import { formatPaintCount } from '../../shared/format-paint-count';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { QueryFallback } from '../../shared/query-fallback';
import { useSave } from '../../shared/use-save';
import { PaintBrowser } from '../browser/paint-browser';
import { PaintRow } from '../browser/paint-row';
import { usePaintQuery } from '../browser/use-paint-query';
import { ALREADY_IN_PALETTE_MESSAGE, PALETTE_LIMIT_MESSAGE } from '../paint-text';
import { SelectionMarker } from './selection-marker';
import { SelectionTray } from './selection-tray';
import { usePaintSelection } from './use-paint-selection';

const SCREEN_TITLE = 'Add paints';

function CustomPaintCard({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Card className="mx-5 mt-1 px-4">
      <ListRow title="New custom paint" icon={Plus} onPress={onPress} />
    </Card>
  );
}

interface PaintPickerProps {
  paints: readonly Paint[];
  palette: Palette;
}

function PaintPicker({ paints, palette }: PaintPickerProps): ReactElement {
  const showToast = useShowToast();
  const query = usePaintQuery(paints);
  const { selectedPaints, remainingCount, togglePaint } = usePaintSelection(palette);
  const { mutateAsync: addPaints, isSuccess } = useAddPalettePaints();
  const { save, isSaving, saveError } = useSave();
  const paintIds = selectedPaints.map(({ id }) => id);
  const hasSelection = paintIds.length > 0;
  const totalCount = new Set([...palette.paints.map(({ id }) => id), ...paintIds]).size;
  const offersCustomPaint = !query.isRanked && query.filters.length === 0;
  const isBusy = isSaving || isSuccess;

  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);

  async function addSelectedPaints(): Promise<void> {
    await addPaints({ paletteId: palette.id, paintIds });
    // The new tiles go at the end of the grid, which may be off screen.
    showToast({ message: `Added ${formatPaintCount(paintIds.length)}` });
  }

  function openCustomPaintForm(): void {
    if (remainingCount <= 0) showToast({ message: PALETTE_LIMIT_MESSAGE });
    else router.navigate(getCustomPaintHref({ paletteId: palette.id }));
  }

  function renderPaint(paint: Paint): ReactElement {
    const selectionIndex = paintIds.indexOf(paint.id);
    const isInPalette = selectionIndex === -1 && hasPaint(palette, paint.id);
    return (
      <PaintRow
        paint={paint}
        role="checkbox"
        aria-checked={selectionIndex !== -1}
        status={isInPalette ? ALREADY_IN_PALETTE_MESSAGE : undefined}
        trailing={!isInPalette && <SelectionMarker selectionIndex={selectionIndex} />}
        onSelect={togglePaint}
      />
    );
  }

  const footer = (
    <>
      {saveError !== undefined && <Notice isError message={saveError} />}
      {remainingCount <= 0 && saveError === undefined && !isBusy && (
        <Notice message={`Full at ${MAX_PALETTE_PAINT_COUNT} paints`} />
      )}
      {hasSelection && <SelectionTray paints={selectedPaints} onDeselect={togglePaint} />}
      <Button
        title={hasSelection ? `Add ${formatPaintCount(paintIds.length)}` : 'Choose paints to add'}
        disabled={!hasSelection}
        busy={isBusy}
        onPress={() => save(addSelectedPaints)}
      />
    </>
  );

  return (
    <Screen
      title={SCREEN_TITLE}
      subtitle={`${palette.name} · ${totalCount} of ${MAX_PALETTE_PAINT_COUNT}`}
      onBack={navigateBack}
      scrolls={false}
      footer={footer}
    >
      <PaintBrowser
        query={query}
        header={offersCustomPaint ? <CustomPaintCard onPress={openCustomPaintForm} /> : undefined}
        renderPaint={renderPaint}
        onCreateCustomPaint={openCustomPaintForm}
      />
      <DiscardGuard hasUnsavedEdits={hasSelection && !isSuccess} />
    </Screen>
  );
}

export function AddPaintsScreen(): ReactElement {
  const { paletteId } = useLocalSearchParams<{ paletteId?: string }>();
  const paintsQuery = usePaints();
  const paletteQuery = usePalette(paletteId);
  if (paletteQuery.data === null) return <NotFoundScreen subject="palette" />;
  if (!paintsQuery.data || !paletteQuery.data) {
    return (
      <Screen title={SCREEN_TITLE} onBack={navigateBack}>
        <QueryFallback queries={[paintsQuery, paletteQuery]} subject="the catalogue" />
      </Screen>
    );
  }
  return <PaintPicker paints={paintsQuery.data} palette={paletteQuery.data} />;
}
