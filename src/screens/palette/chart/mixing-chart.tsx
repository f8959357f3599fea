import type { ReactElement } from 'react';
import { LoadingState } from '@/components/loading-state';
import type { Palette } from '@/domain/palette';

export function MixingChart({ palette }: { palette: Palette }): ReactElement {
  return <LoadingState label={`Painting the chart for ${palette.name}…`} />;
}
