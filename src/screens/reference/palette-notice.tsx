import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { canMix } from '@/domain/palette';
import { useActiveMixIndex } from '@/hooks/use-mix-index';
import { useActivePalette } from '@/hooks/use-palettes';

import { RetryNotice } from '../shared/retry-notice';
import { useOpenTab } from '../shared/use-open-tab';

/** Says why the photo has no mixes. Renders nothing while the active palette can supply them. */
export function PaletteNotice(): ReactElement | null {
  const openTab = useOpenTab();
  const { data: palette } = useActivePalette();
  const { error, retry } = useActiveMixIndex();

  if (error) {
    return <RetryNotice message="Couldn’t work out mixes from your paints." onRetry={retry} />;
  }
  if (palette === undefined || (palette && canMix(palette))) return null;
  return (
    <Notice message="Add at least 2 paints to your active palette to mix the colours in this photo.">
      <Button size="small" title="Go to Palette" onPress={() => openTab('palette')} />
    </Notice>
  );
}
