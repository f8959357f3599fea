import { router } from 'expo-router';
import Brush from 'lucide-react-native/icons/brush';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { MAX_PALETTE_PAINT_COUNT, type Palette } from '@/domain/palette';
import { getAddPaintsHref, getCustomPaintHref } from '../../routes';

/** The narrowest window, at a font scale of 1, that fits both titled buttons in one row. */
const MIN_TITLED_WIDTH = 360;

function AddPaintButtons({ paletteId }: { paletteId: string }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const customPaintProps = {
    label: 'Add a custom paint',
    onPress: () => router.navigate(getCustomPaintHref({ paletteId })),
  };
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Button
        icon={Plus}
        title="Add paints"
        onPress={() => router.navigate(getAddPaintsHref(paletteId))}
        className="max-w-full grow-[6]"
      />
      {width / fontScale < MIN_TITLED_WIDTH ? (
        <IconButton outlined icon={Brush} {...customPaintProps} />
      ) : (
        <Button variant="secondary" title="Custom" className="grow" {...customPaintProps} />
      )}
    </View>
  );
}

interface PaletteFooterProps {
  palette: Palette;
  onShowOptions: () => void;
}

export function PaletteFooter({ palette, onShowOptions }: PaletteFooterProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        {palette.paints.length < MAX_PALETTE_PAINT_COUNT ? (
          <AddPaintButtons paletteId={palette.id} />
        ) : (
          <Notice message={`Full at ${MAX_PALETTE_PAINT_COUNT} paints`} />
        )}
      </View>
      <IconButton outlined icon={Ellipsis} label="Palette options" onPress={onShowOptions} />
    </View>
  );
}
