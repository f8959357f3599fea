import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { useShowToast } from '@/components/toast';
import { emitMeasuredHex } from '@/hooks/use-measured-hex';
import { usePaint, useReplaceWithCustomCopy, useUpdateCustomPaint } from '@/hooks/use-paints';

import { getPaletteHref, navigateBack } from '../routes';
import { NotFoundScreen } from '../shared/not-found-screen';
import { QueryFallback } from '../shared/query-fallback';
import { SwatchFlow } from './swatch-flow';

const TITLE = 'Match my paint';

interface StoredPaintFlowProps {
  paintId: string;
  paletteId?: string;
}

/** Recolors a custom paint, or swaps a palette's catalog paint for a recolored custom copy. */
function StoredPaintFlow({ paintId, paletteId }: StoredPaintFlowProps): ReactElement {
  const paintQuery = usePaint(paintId);
  const { mutateAsync: updateCustomPaint } = useUpdateCustomPaint();
  const { mutateAsync: replaceWithCustomCopy } = useReplaceWithCustomCopy();
  const showToast = useShowToast();
  const paint = paintQuery.data;

  if (paint === undefined) {
    return (
      <Screen title={TITLE} onBack={navigateBack}>
        <QueryFallback queries={[paintQuery]} subject="this paint" />
      </Screen>
    );
  }

  if (paint?.isCustom) {
    const savePaint = async (hex: string): Promise<void> => {
      await updateCustomPaint({ id: paintId, changes: { hex } });
      showToast({ message: `${paint.name} now has your swatch’s colour` });
      navigateBack();
    };
    return <SwatchFlow title={TITLE} paint={paint} acceptTitle="Save" onAccept={savePaint} />;
  }

  if (!paint || !paletteId) return <NotFoundScreen subject="paint" />;
  const saveCopy = async (hex: string): Promise<void> => {
    await replaceWithCustomCopy({ paletteId, paintId, changes: { hex } });
    showToast({ message: `Your own ${paint.name} is now in the palette` });
    // Going back one screen would show the catalog paint, which has left the palette.
    router.dismissTo(getPaletteHref(paletteId));
  };
  return <SwatchFlow title={TITLE} paint={paint} acceptTitle="Save" onAccept={saveCopy} />;
}

async function returnHexToForm(hex: string): Promise<void> {
  emitMeasuredHex(hex);
  navigateBack();
}

export function MatchPaintScreen(): ReactElement {
  const { paintId, paletteId } = useLocalSearchParams<{ paintId?: string; paletteId?: string }>();
  if (paintId) return <StoredPaintFlow paintId={paintId} paletteId={paletteId} />;
  return (
    <SwatchFlow
      title={TITLE}
      paint={null}
      acceptTitle="Use this colour"
      onAccept={returnHexToForm}
    />
  );
}
