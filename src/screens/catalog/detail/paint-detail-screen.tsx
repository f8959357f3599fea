import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import {
  describeColorSource,
  getSpecialistNotice,
  listPaintProperties,
} from '@/domain/catalog/paint-properties';
import type { Paint } from '@/domain/paint';
import type { Palette } from '@/domain/palette';
import { usePaints } from '@/hooks/use-paints';
import { usePalettes } from '@/hooks/use-palettes';
import { getCustomPaintHref, navigateBack } from '../../routes';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { QueryFallback } from '../../shared/query-fallback';
import { getPaintOrigin } from '../paint-text';
import { FactList } from './fact-list';
import { MatchPaintRow } from './match-paint-row';
import { PaletteChooser } from './palette-chooser';
import { PigmentSection } from './pigment-section';
import { Section } from './section';
import { SimilarPaints } from './similar-paints';
import { useCloseAfterDeletion } from './use-close-after-deletion';
import { WashCard } from './wash-card';

interface PaintDetailProps {
  paint: Paint;
  paints: readonly Paint[];
  palettes: readonly Palette[];
  sourcePaletteId?: string;
}

function PaintDetail({ paint, paints, palettes, sourcePaletteId }: PaintDetailProps): ReactElement {
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const specialistNotice = getSpecialistNotice(paint);

  return (
    <Screen
      title={paint.name}
      subtitle={[getPaintOrigin(paint), paint.collection].filter(Boolean).join(' · ')}
      onBack={navigateBack}
      footer={<Button title="Add to palette…" icon={Plus} onPress={() => setIsChooserOpen(true)} />}
      actions={
        paint.isCustom && (
          <IconButton
            icon={Pencil}
            label="Edit paint"
            outlined
            onPress={() => router.navigate(getCustomPaintHref({ paintId: paint.id }))}
          />
        )
      }
    >
      <WashCard paint={paint} />
      {paint.note !== '' && <Text>{paint.note}</Text>}
      {paint.aliases.length > 0 && (
        <Text variant="note" tone="muted" className="-mt-2">
          Also look for: {paint.aliases.join(', ')}
        </Text>
      )}
      {specialistNotice !== null && <Notice message={specialistNotice} />}
      <MatchPaintRow paintId={paint.id} palettes={palettes} sourcePaletteId={sourcePaletteId} />
      <PigmentSection paint={paint} />
      <Section title="At the brush">
        <FactList facts={listPaintProperties(paint)} />
      </Section>
      <SimilarPaints
        paint={paint}
        paints={paints}
        activePalette={palettes.find(({ isActive }) => isActive)}
      />
      <Text variant="caption" tone="muted">
        {describeColorSource(paint)}
      </Text>
      <PaletteChooser
        visible={isChooserOpen}
        paintId={paint.id}
        palettes={palettes}
        onClose={() => setIsChooserOpen(false)}
      />
    </Screen>
  );
}

export function PaintDetailScreen(): ReactElement {
  const { paintId, paletteId } = useLocalSearchParams<{ paintId: string; paletteId?: string }>();
  const paintsQuery = usePaints();
  const palettesQuery = usePalettes();
  const paint = paintsQuery.data?.find(({ id }) => id === paintId);
  useCloseAfterDeletion(paint !== undefined);

  if (!paintsQuery.data || !palettesQuery.data) {
    return (
      <Screen title="Paint" onBack={navigateBack}>
        <QueryFallback queries={[paintsQuery, palettesQuery]} subject="this paint" />
      </Screen>
    );
  }
  if (!paint) return <NotFoundScreen subject="paint" />;
  return (
    <PaintDetail
      paint={paint}
      paints={paintsQuery.data}
      palettes={palettesQuery.data}
      sourcePaletteId={paletteId}
    />
  );
}
