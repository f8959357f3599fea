import Brush from 'lucide-react-native/icons/brush';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PaperCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { WashSwatch } from '@/components/swatch/wash-swatch';
import { Text } from '@/components/text';
import type { Paint } from '@/domain/paint';

import { PaintSwatch } from '../shared/paint-swatch';

const EXAMPLE_WASH_HEXES = ['#2F6F8F', '#5B97B2', '#A9CAD6'];

const TIPS = [
  {
    icon: Brush,
    title: 'Paint a swatch and let it dry',
    text: 'Use the paint at full strength. Wet paint looks darker and shines.',
  },
  {
    icon: Scan,
    title: 'Leave bare paper beside it',
    text: 'The paper shows what the light did to the colour, so that it can be undone.',
  },
  {
    icon: Sun,
    title: 'Take the photo in daylight',
    text: 'Near a window and out of direct sun, with no flash, filter or shadow.',
  },
];

export function SwatchGuide({ paint }: { paint: Paint | null }): ReactElement {
  return (
    <>
      <PaperCard className="flex-row justify-evenly gap-4 px-4 py-6">
        <View className="shrink items-center gap-2">
          <View className="h-24 items-center justify-center">
            <View className="h-14 w-14 rounded-full border border-dashed border-muted" />
          </View>
          <Text variant="caption" tone="muted" className="text-center">
            Bare paper
          </Text>
        </View>
        <View className="items-center gap-2">
          {paint ? (
            <PaintSwatch paint={paint} className="h-24 w-40" />
          ) : (
            <WashSwatch hexes={EXAMPLE_WASH_HEXES} shape="wide" className="h-24 w-40" />
          )}
          <Text variant="caption" tone="muted">
            Dry swatch
          </Text>
        </View>
      </PaperCard>
      <Text role="heading" variant="heading">
        Photograph your own swatch
      </Text>
      {TIPS.map(({ icon, title, text }) => (
        <View key={title} className="flex-row gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-sunken">
            <Icon icon={icon} />
          </View>
          <View className="flex-1">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="note" tone="muted">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </>
  );
}
