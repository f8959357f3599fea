import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useShowToast } from '@/components/toast';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Paint } from '@/domain/paint';
import type { Palette } from '@/domain/palette';
import { getSaveErrorMessage } from '@/domain/rule-error';
import { useImprovements } from '@/hooks/use-improvements';
import { useCatalogPaints } from '@/hooks/use-paints';
import { useAddPalettePaints } from '@/hooks/use-palettes';
import { getPaintHref } from '../routes';
import { ImprovementCard } from './improvement-card';
import { TaskFallback } from './task-fallback';

export interface ImprovementListProps {
  palette: Palette;
  targetHex: string;
  /** The best match without a new paint. */
  currentMatchPct: number;
  /** Called when a paint has been added or opened. */
  onDone?: () => void;
}

/** The catalog paints that would bring `palette` closer to the target. */
export function ImprovementList({
  palette,
  targetHex,
  currentMatchPct,
  onDone,
}: ImprovementListProps): ReactElement {
  const query = { palettePaints: palette.paints, targetHex, currentMatchPct };
  const { improvements, ...status } = useImprovements(query);
  const catalogPaints = useCatalogPaints().data;
  const addition = useAddPalettePaints();
  const showToast = useShowToast();

  function addPaint(paint: Paint): void {
    addition.mutateAsync({ paletteId: palette.id, paintIds: [paint.id] }).then(
      () => {
        showToast({ message: `Added ${paint.name} to ${palette.name}` });
        onDone?.();
      },
      // `addition.error` is shown above the list.
      () => undefined,
    );
  }

  function openPaint(paint: Paint): void {
    onDone?.();
    router.navigate(getPaintHref(paint.id));
  }

  function renderImprovement(improvement: Suggestion): ReactElement | null {
    const paint = catalogPaints?.find(({ id }) => id === improvement.paintAId);
    const partner = palette.paints.find(({ id }) => id === improvement.paintBId);
    if (!paint || !partner) return null;
    return (
      <ImprovementCard
        key={paint.id}
        improvement={improvement}
        paint={paint}
        partner={partner}
        targetHex={targetHex}
        isAddDisabled={addition.isPending}
        onOpen={() => openPaint(paint)}
        onAdd={() => addPaint(paint)}
      />
    );
  }

  if (!improvements) return <TaskFallback label="Looking through the catalogue…" {...status} />;
  if (improvements.length === 0) {
    return (
      <Notice
        title="No single added paint improves this much."
        message={`Your paints reach ${currentMatchPct}%, and nothing in the catalogue adds five points to that.`}
      />
    );
  }
  return (
    <View className="gap-2">
      <Text variant="note" tone="muted" className="pb-1">
        Your paints reach {currentMatchPct}%. One of these would help.
      </Text>
      {addition.error && <Notice isError message={getSaveErrorMessage(addition.error)} />}
      {improvements.map(renderImprovement)}
    </View>
  );
}
