import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import type { Palette } from '@/domain/palette';
import { countCharacters } from '@/domain/text';
import { usePalette } from '@/hooks/use-palettes';
import { navigateBack } from '../../routes';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { QueryFallback } from '../../shared/query-fallback';
import { MixingChart } from '../chart/mixing-chart';
import { describePaints } from '../describe-paints';
import { PaletteOptionsSheet } from '../options/palette-options-sheet';
import { ColorRange } from '../range/color-range';
import { ActiveToggle } from './active-toggle';
import { PaletteFooter } from './palette-footer';
import { PalettePaints } from './palette-paints';

const SECTIONS = [
  { value: 'paints', title: 'Paints' },
  { value: 'chart', title: 'Mixing chart' },
  { value: 'range', title: 'Colour range' },
] as const;

/** The header's width outside its title: margins, back button and toggle. */
const HEADER_CONTROLS_WIDTH = 180;
const MAX_HEADER_WIDTH = 720;
/** The mean advance of a character in the large title, in points. */
const LARGE_TITLE_CHARACTER_WIDTH = 16;

interface PaletteDetailProps {
  palette: Palette;
  onShowOptions: () => void;
}

function PaletteDetail({ palette, onShowOptions }: PaletteDetailProps): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('paints');
  // The control answers a tap before the next section has rendered.
  const shownSection = useDeferredValue(section);
  const { width, fontScale } = useWindowDimensions();
  const singleRowWidth =
    (countCharacters(palette.name) * LARGE_TITLE_CHARACTER_WIDTH + HEADER_CONTROLS_WIDTH) *
    fontScale;
  // A long name gets the whole header, and the summary and toggle move to a row below it.
  const isSingleRow = singleRowWidth <= Math.min(width, MAX_HEADER_WIDTH);
  const summary = describePaints(palette.paints);
  const toggle = <ActiveToggle palette={palette} />;

  return (
    <Screen
      title={palette.name}
      titleSize={isSingleRow ? 'large' : 'small'}
      subtitle={isSingleRow ? summary : undefined}
      onBack={navigateBack}
      actions={isSingleRow && toggle}
      scrolls={false}
      footer={
        shownSection === 'paints' && (
          <PaletteFooter palette={palette} onShowOptions={onShowOptions} />
        )
      }
    >
      <View className="gap-2 px-5 pb-3">
        {!isSingleRow && (
          <View className="-mt-2 flex-row items-center gap-3">
            <Text variant="caption" tone="muted" tabular className="flex-1">
              {summary}
            </Text>
            {toggle}
          </View>
        )}
        <SegmentedControl label="View" options={SECTIONS} value={section} onChange={setSection} />
      </View>
      {shownSection === 'paints' && <PalettePaints palette={palette} />}
      {shownSection === 'chart' && <MixingChart palette={palette} />}
      {shownSection === 'range' && <ColorRange palette={palette} />}
    </Screen>
  );
}

export function PaletteDetailScreen(): ReactElement {
  const { paletteId } = useLocalSearchParams<{ paletteId: string }>();
  const paletteQuery = usePalette(paletteId);
  const [selectedPalette, setSelectedPalette] = useState<Palette | null>(null);
  const [deletedPalette, setDeletedPalette] = useState<Palette | null>(null);
  // A palette deleted from here stays drawn while the screen slides away.
  const palette = deletedPalette ?? selectedPalette ?? paletteQuery.data;

  if (palette === null) return <NotFoundScreen subject="palette" />;
  if (palette === undefined) {
    return (
      <Screen title="Palette" onBack={navigateBack}>
        <QueryFallback queries={[paletteQuery]} subject="this palette" />
      </Screen>
    );
  }
  return (
    <>
      <PaletteDetail
        key={palette.id}
        palette={palette}
        onShowOptions={() => setSelectedPalette(palette)}
      />
      <PaletteOptionsSheet
        palette={selectedPalette}
        onClose={() => setSelectedPalette(null)}
        onDeleted={() => {
          setDeletedPalette(palette);
          navigateBack();
        }}
      />
    </>
  );
}
