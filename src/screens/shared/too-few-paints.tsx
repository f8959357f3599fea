import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import type { Palette } from '@/domain/palette';
import { getAddPaintsHref } from '../routes';

interface TooFewPaintsProps {
  /** Has fewer than two paints. */
  palette: Palette;
  message: string;
}

export function TooFewPaints({ palette, message }: TooFewPaintsProps): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        illustration="mix"
        title={palette.paints.length === 0 ? 'Add two paints to begin' : 'Add one more paint'}
        message={message}
        action={{ title: 'Add paints', onPress: () => router.push(getAddPaintsHref(palette.id)) }}
      />
    </ScrollView>
  );
}
