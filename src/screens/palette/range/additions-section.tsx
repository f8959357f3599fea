import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Palette } from '@/domain/palette';
import type { ColorRange, PaintAddition } from '@/domain/palette-analysis/color-range';
import { PaintSwatch } from '../../shared/paint-swatch';
import { useAddPaint } from './use-add-paint';

function describeGain(gainPct: number): string {
  if (gainPct === 0) return 'up less than a point';
  return gainPct === 1 ? 'up 1 point' : `up ${gainPct} points`;
}

interface AdditionsSectionProps {
  palette: Palette;
  range: ColorRange;
  onPreview: (addition: PaintAddition) => void;
}

export function AdditionsSection({
  palette,
  range,
  onPreview,
}: AdditionsSectionProps): ReactElement {
  const { addPaint, isAdding } = useAddPaint(palette);
  return (
    <View className="gap-2">
      <View>
        <Text role="heading" variant="heading">
          Paints that would add the most
        </Text>
        <Text variant="caption" tone="muted">
          {range.additions.length > 0
            ? 'Tap one to preview it on the wheel.'
            : 'No paint in the catalogue would bring another everyday colour within reach.'}
        </Text>
      </View>
      {range.additions.map((addition) => {
        const { paint, coveragePct } = addition;
        return (
          <Card key={paint.id} className="flex-row items-center gap-1 pr-2">
            <Touchable
              label={`Preview ${paint.name}, which would reach ${coveragePct}%`}
              onPress={() => onPreview(addition)}
              className="flex-1 flex-row items-center gap-3 p-2"
            >
              <PaintSwatch paint={paint} shape="square" className="h-16 w-16" />
              <View className="flex-1">
                <Text variant="labelStrong">{paint.name}</Text>
                <Text variant="caption" tone="muted">
                  {[paint.brand, paint.pigments.join(' ')].filter(Boolean).join(' · ')}
                </Text>
                <View className="flex-row flex-wrap items-baseline gap-x-1.5">
                  <Text variant="heading" tabular>
                    {coveragePct}
                    <Text variant="captionMedium">%</Text>
                  </Text>
                  <Text variant="caption" tone="muted">
                    {describeGain(coveragePct - range.coveragePct)}
                  </Text>
                </View>
              </View>
            </Touchable>
            <IconButton
              outlined
              icon={Plus}
              label={`Add ${paint.name} to ${palette.name}`}
              disabled={isAdding}
              onPress={() => addPaint(paint)}
            />
          </Card>
        );
      })}
    </View>
  );
}
