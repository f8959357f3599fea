import type { ReactElement } from 'react';
import { LoadingState } from '@/components/loading-state';
import type { Palette } from '@/domain/palette';

export function ColorRange({ palette }: { palette: Palette }): ReactElement {
  return <LoadingState label={`Measuring the range of ${palette.name}…`} />;
}
