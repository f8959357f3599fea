import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/screen';
import { usePaints } from '@/hooks/use-paints';
import { navigateBack } from '../../routes';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { QueryFallback } from '../../shared/query-fallback';
import { PairMixes } from './pair-mixes';

export function PaintPairScreen(): ReactElement {
  const { paintAId, paintBId } = useLocalSearchParams<{ paintAId?: string; paintBId?: string }>();
  const paintsQuery = usePaints();
  const paintA = paintsQuery.data?.find((paint) => paint.id === paintAId);
  const paintB = paintsQuery.data?.find((paint) => paint.id === paintBId);

  if (paintsQuery.data && !(paintA && paintB)) return <NotFoundScreen subject="paint" />;
  return (
    <Screen
      title="Ratio and water"
      subtitle="Tap a mix to open it in the editor"
      onBack={navigateBack}
      scrolls={false}
    >
      {paintA && paintB ? (
        <PairMixes paintA={paintA} paintB={paintB} />
      ) : (
        <QueryFallback queries={[paintsQuery]} subject="these paints" />
      )}
    </Screen>
  );
}
