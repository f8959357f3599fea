import { router } from 'expo-router';
import Brush from 'lucide-react-native/icons/brush';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { MAX_PALETTE_PAINT_COUNT, type Palette } from '@/domain/palette';
import { getAddPaintsHref, getCustomPaintHref } from '../../routes';

/** Above this font scale, two titled buttons would take two rows from the grid. */
const MAX_TITLED_FONT_SCALE = 1.2;

export function AddPaintButtons({ palette }: { palette: Palette }): ReactElement {
  const { fontScale } = useWindowDimensions();
  if (palette.paints.length >= MAX_PALETTE_PAINT_COUNT) {
    return <Notice message={`Full: a palette holds ${MAX_PALETTE_PAINT_COUNT} paints.`} />;
  }

  const customPaintProps = {
    label: 'Add a custom paint',
    onPress: () => router.navigate(getCustomPaintHref({ paletteId: palette.id })),
  };
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Button
        icon={Plus}
        title="Add paints"
        onPress={() => router.navigate(getAddPaintsHref(palette.id))}
        className="grow-[6]"
      />
      {fontScale > MAX_TITLED_FONT_SCALE ? (
        <IconButton outlined icon={Brush} {...customPaintProps} />
      ) : (
        <Button variant="secondary" title="Custom" className="grow" {...customPaintProps} />
      )}
    </View>
  );
}
