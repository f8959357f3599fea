import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { MAX_PALETTE_PAINT_COUNT, type Palette } from '@/domain/palette';
import { getAddPaintsHref, getCustomPaintHref } from '../../routes';

export function AddPaintButtons({ palette }: { palette: Palette }): ReactElement {
  if (palette.paints.length >= MAX_PALETTE_PAINT_COUNT) {
    return (
      <Notice
        message={`A palette holds up to ${MAX_PALETTE_PAINT_COUNT} paints. Remove one to make room.`}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        icon={Plus}
        title="Add paints"
        onPress={() => router.navigate(getAddPaintsHref(palette.id))}
        className="grow-[6]"
      />
      <Button
        variant="secondary"
        title="Custom"
        label="Add a custom paint"
        onPress={() => router.navigate(getCustomPaintHref({ paletteId: palette.id }))}
        className="grow"
      />
    </View>
  );
}
