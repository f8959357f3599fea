import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { MatchSwatch } from '@/components/swatch/match-swatch';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatSetting } from '@/domain/advice/measures';
import type { Suggestion } from '@/domain/mixing/suggestion';
import { listPaintEffects } from '@/domain/paint-effects';
import type { Palette } from '@/domain/palette';
import { useMixingModel } from '@/hooks/use-settings';
import { MatchFigure } from '../../shared/match-figure';
import { findBestSwap, getOtherSlot, type EditedPair, type PaintSlot } from './edited-pair';

interface SwapOptionsProps {
  slot: PaintSlot;
  pair: EditedPair;
  palette: Palette | null;
  onSelect: (mix: Suggestion) => void;
}

function SwapOptions({ slot, pair, palette, onSelect }: SwapOptionsProps): ReactElement {
  const model = useMixingModel();
  const partner = pair[getOtherSlot(slot)];
  const options = (palette?.paints ?? [])
    .filter(({ id }) => id !== pair.paintA.id && id !== pair.paintB.id)
    .map((paint) => ({ paint, mix: findBestSwap(pair, slot, paint, model) }))
    .sort((first, second) => second.mix.matchPct - first.mix.matchPct);

  if (!palette || options.length === 0) {
    return <Notice message="Your palette has no other paints. Add some on the Palette tab." />;
  }
  return (
    <View>
      <Text variant="note" tone="muted" className="pb-2">
        The closest that each paint in “{palette.name}” comes when mixed with {partner.name}.
      </Text>
      {options.map(({ paint, mix }) => (
        <Touchable
          key={paint.id}
          label={`${paint.name}, ${mix.matchPct}% match`}
          onPress={() => onSelect(mix)}
          className="flex-row items-center gap-3 py-1.5"
        >
          <MatchSwatch
            targetHex={pair.targetHex}
            mixHex={mix.predictedHex}
            effects={listPaintEffects([paint, partner])}
            className="h-12 w-12"
          />
          <View className="flex-1">
            <Text variant="label">{paint.name}</Text>
            <Text variant="caption" tone="muted">
              {formatSetting(mix)}
            </Text>
          </View>
          <MatchFigure matchPct={mix.matchPct} />
        </Touchable>
      ))}
    </View>
  );
}

interface SwapSheetProps extends Omit<SwapOptionsProps, 'slot'> {
  /** The paint to replace, or null while the sheet is closed. */
  slot: PaintSlot | null;
  onClose: () => void;
}

export function SwapSheet({ slot, onClose, ...optionsProps }: SwapSheetProps): ReactElement {
  const title = slot ? `Swap ${optionsProps.pair[slot].name}` : '';
  return (
    <Sheet visible={slot !== null} title={title} onClose={onClose}>
      {slot && <SwapOptions slot={slot} {...optionsProps} />}
    </Sheet>
  );
}
