import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import type { Paint } from '@/domain/paint';
import type { Palette } from '@/domain/palette';
import { useAddPaint } from './use-add-paint';

interface PreviewActionsProps {
  palette: Palette;
  paint: Paint;
  onClose: () => void;
}

export function PreviewActions({ palette, paint, onClose }: PreviewActionsProps): ReactElement {
  const { addPaint, isAdding } = useAddPaint(palette);
  return (
    <View className="flex-row items-center gap-2">
      <Button
        size="small"
        icon={Plus}
        title="Add to palette"
        busy={isAdding}
        onPress={() => addPaint(paint)}
        className="flex-1"
      />
      <IconButton outlined icon={X} label="End preview" onPress={onClose} />
    </View>
  );
}
