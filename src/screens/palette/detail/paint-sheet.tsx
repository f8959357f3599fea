import { router, type Href } from 'expo-router';
import ChevronFirst from 'lucide-react-native/icons/chevron-first';
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Pipette from 'lucide-react-native/icons/pipette';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { STAINING_TEXTS, TRANSPARENCY_TEXTS } from '@/domain/catalog/paint-properties';
import type { Palette } from '@/domain/palette';
import { getCustomPaintHref, getMatchPaintHref, getPaintHref } from '../../routes';
import { PaintSwatch } from '../../shared/paint-swatch';
import { listPaintTraits } from '../describe-paints';
import type { PaintEdits } from './use-paint-edits';

interface PositionControlProps {
  index: number;
  paintCount: number;
  onMove: (offset: number) => void;
}

function PositionControl({ index, paintCount, onMove }: PositionControlProps): ReactElement {
  const isFirst = index === 0;
  const isLast = index === paintCount - 1;
  return (
    <Card className="flex-row items-center p-1">
      <IconButton
        icon={ChevronFirst}
        label="Move to start"
        disabled={isFirst}
        onPress={() => onMove(-paintCount)}
      />
      <IconButton
        icon={ChevronLeft}
        label="Move earlier"
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <Text variant="label" tabular className="flex-1 text-center">
        {`Position ${index + 1}\u00A0of\u00A0${paintCount}`}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Move later"
        disabled={isLast}
        onPress={() => onMove(1)}
      />
      <IconButton
        icon={ChevronLast}
        label="Move to end"
        disabled={isLast}
        onPress={() => onMove(paintCount)}
      />
    </Card>
  );
}

interface PaintSheetProps {
  palette: Palette;
  /** Null hides the sheet. */
  paintId: string | null;
  edits: PaintEdits;
  onClose: () => void;
}

/** What can be done with one paint of a palette, including all that the grid's gestures do. */
export function PaintSheet({ palette, paintId, edits, onClose }: PaintSheetProps): ReactElement {
  const index = palette.paints.findIndex(({ id }) => id === paintId);
  if (index === -1) return <Sheet visible={false} title="" onClose={onClose} />;
  const paint = palette.paints[index];
  const traitsText = listPaintTraits(paint).join(' · ');

  function openScreen(href: Href): void {
    onClose();
    router.navigate(href);
  }

  async function movePaint(offset: number): Promise<void> {
    // The failure's toast would be hidden behind the sheet.
    if (!(await edits.movePaint(paint, offset))) onClose();
  }

  return (
    <Sheet visible title={paint.name} onClose={onClose}>
      <View className="flex-row flex-wrap items-center gap-3">
        <PaintSwatch paint={paint} className="h-[76px] w-32" />
        <View className="shrink grow basis-32 gap-0.5">
          {traitsText !== '' && <Text variant="label">{traitsText}</Text>}
          <Text variant="caption" tone="muted">
            {TRANSPARENCY_TEXTS[paint.transparency].value}
          </Text>
          <Text variant="caption" tone="muted">
            {`${STAINING_TEXTS[paint.staining].value} staining`}
          </Text>
        </View>
      </View>
      {palette.paints.length > 1 && (
        <PositionControl index={index} paintCount={palette.paints.length} onMove={movePaint} />
      )}
      <View>
        <ListRow
          icon={Info}
          title="Paint details"
          onPress={() => openScreen(getPaintHref(paint.id, palette.id))}
        />
        {paint.isCustom && (
          <ListRow
            icon={Pencil}
            title="Edit paint"
            onPress={() => openScreen(getCustomPaintHref({ paintId: paint.id }))}
          />
        )}
        <ListRow
          icon={Pipette}
          title="Match my paint"
          description="Take its colour from a photo of your swatch."
          onPress={() =>
            openScreen(getMatchPaintHref({ paletteId: palette.id, paintId: paint.id }))
          }
        />
        <ListRow
          destructive
          icon={Trash}
          title="Remove from palette"
          onPress={() => {
            onClose();
            edits.removePaint(paint);
          }}
        />
      </View>
    </Sheet>
  );
}
