import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { SwatchStrip } from '@/components/swatch/swatch-strip';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Palette } from '@/domain/palette';
import { getSaveErrorMessage } from '@/domain/rule-error';
import { usePalettes, useSetActivePalette } from '@/hooks/use-palettes';
import { formatPaintCount } from '../shared/format-paint-count';

const STRIP_CELL_COUNT = 4;

export function PaletteSwitcher({ activePalette }: { activePalette: Palette }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const palettes = usePalettes().data ?? [];
  const activation = useSetActivePalette();

  function closeSheet(): void {
    setIsOpen(false);
    activation.reset();
  }

  return (
    <>
      <Touchable
        label={`Switch palette, now ${activePalette.name}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-2 rounded-[22px] border border-border bg-card px-4 py-2"
      >
        <Text variant="label" numberOfLines={1} className="shrink">
          {activePalette.name}
        </Text>
        <View>
          <Icon icon={ChevronDown} size={16} />
        </View>
      </Touchable>
      <Sheet visible={isOpen} title="Mix from" onClose={closeSheet}>
        {activation.error && <Notice isError message={getSaveErrorMessage(activation.error)} />}
        <View role="radiogroup" aria-label="Palettes">
          {palettes.map((palette) => (
            <ListRow
              key={palette.id}
              title={palette.name}
              description={formatPaintCount(palette.paints.length)}
              checked={palette.isActive}
              leading={
                <SwatchStrip
                  hexes={palette.paints.map(({ hex }) => hex)}
                  cellCount={STRIP_CELL_COUNT}
                  className="h-9 w-24"
                />
              }
              onPress={() => activation.mutate(palette.id, { onSuccess: closeSheet })}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
