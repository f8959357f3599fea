import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import { Badge } from './badge';

/** G, I and P for granulating, iridescent and pearlescent. */
export function SpecialistBadges({ paint }: { paint: Paint }): ReactElement | null {
  const effects = listPaintEffects([paint]);
  if (effects.length === 0) return null;
  return (
    <View accessible role="img" aria-label={effects.join(', ')} className="flex-row gap-1">
      {effects.map((effect) => (
        <Badge key={effect} text={effect[0].toUpperCase()} />
      ))}
    </View>
  );
}
