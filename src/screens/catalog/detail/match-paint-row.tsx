import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pipette from 'lucide-react-native/icons/pipette';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { hasPaint } from '@/domain/catalog/palette-membership';
import type { Palette } from '@/domain/palette';
import { getMatchPaintHref } from '../../routes';

interface MatchPaintRowProps {
  paintId: string;
  palettes: readonly Palette[];
  /** The palette that the paint was opened from. */
  sourcePaletteId?: string;
}

/** Renders nothing for a paint that is in no palette. */
export function MatchPaintRow({
  paintId,
  palettes,
  sourcePaletteId,
}: MatchPaintRowProps): ReactElement | null {
  const candidates = palettes.filter((candidate) => hasPaint(candidate, paintId));
  if (candidates.length === 0) return null;
  const palette =
    candidates.find(({ id }) => id === sourcePaletteId) ??
    candidates.find(({ isActive }) => isActive) ??
    candidates[0];

  return (
    <Card className="px-4 py-1">
      <ListRow
        title="Match my paint"
        description={`In ${palette.name}. Correct its colour from a photo of your own swatch.`}
        icon={Pipette}
        trailing={<Icon icon={ChevronRight} tone="muted" />}
        onPress={() => router.navigate(getMatchPaintHref({ paletteId: palette.id, paintId }))}
      />
    </Card>
  );
}
