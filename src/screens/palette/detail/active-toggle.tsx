import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useShowToast } from '@/components/toast';
import { Touchable } from '@/components/touchable';
import type { Palette } from '@/domain/palette';
import { useSetActivePalette } from '@/hooks/use-palettes';
import { useShowSaveError } from '../../shared/use-show-save-error';

/** The toggle shares a row with the title, which stops growing at the same scale. */
const MAX_LABEL_SCALE = 1.3;

/** Exactly one palette is active, so the toggle turns off only when another is turned on. */
export function ActiveToggle({ palette }: { palette: Palette }): ReactElement {
  const activation = useSetActivePalette();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();

  function handlePress(): void {
    if (palette.isActive) {
      showToast({ message: 'Mix uses this palette until you make another one active.' });
      return;
    }
    activation.mutate(palette.id, {
      onSuccess: () => showToast({ message: `Mix now uses “${palette.name}”` }),
      onError: showSaveError,
    });
  }

  return (
    <Touchable
      label="Active palette"
      role="switch"
      aria-checked={palette.isActive}
      accessibilityHint="Mix uses the active palette."
      onPress={handlePress}
      className="min-h-11 flex-row items-center gap-1.5 rounded-[22px] border border-border bg-card px-3.5"
    >
      <Icon icon={palette.isActive ? Check : Circle} size={16} />
      <Text variant="label" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {palette.isActive ? 'Active' : 'Activate'}
      </Text>
    </Touchable>
  );
}
