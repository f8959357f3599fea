import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { canMix } from '@/domain/palette';
import { useActiveMixIndex } from '@/hooks/use-mix-index';
import { useActivePalette } from '@/hooks/use-palettes';

import { useOpenTab } from '../shared/use-open-tab';

/** Says why the photo has no mixes. Renders nothing while the active palette can supply them. */
export function PaletteNotice(): ReactElement | null {
  const openTab = useOpenTab();
  const { data: palette } = useActivePalette();
  const { error, retry } = useActiveMixIndex();

  if (error) {
    return (
      <Notice isError message="Couldn’t work out mixes from your paints.">
        <Button size="small" title="Retry" onPress={retry} />
      </Notice>
    );
  }
  if (palette === undefined || (palette && canMix(palette))) return null;
  return (
    <Notice message="Add at least 2 paints to your active palette to mix the colours in this photo.">
      <Button size="small" title="Go to Palette" onPress={() => openTab('palette')} />
    </Notice>
  );
}
