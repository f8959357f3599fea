import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Confirmation } from '@/components/confirmation';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useShowToast } from '@/components/toast';
import type { Palette } from '@/domain/palette';
import {
  useDeletePalette,
  useDuplicatePalette,
  usePalettes,
  useRenamePalette,
  useSetActivePalette,
} from '@/hooks/use-palettes';
import { PaletteNameForm } from '../../shared/palette-name-form';
import { useSave } from '../../shared/use-save';

type Step = 'menu' | 'rename' | 'delete';

interface PaletteOptionsSheetProps {
  /** Null hides the sheet. */
  palette: Palette | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function PaletteOptionsSheet({
  palette,
  onClose,
  onDeleted,
}: PaletteOptionsSheetProps): ReactElement {
  const [step, setStep] = useState<Step>('menu');
  const { save, isSaving, saveError, clearError } = useSave();
  const { data: palettes = [] } = usePalettes();
  const activation = useSetActivePalette();
  const renaming = useRenamePalette();
  const duplication = useDuplicatePalette();
  const deletion = useDeletePalette();
  const showToast = useShowToast();

  function showStep(nextStep: Step): void {
    clearError();
    setStep(nextStep);
  }

  function closeSheet(): void {
    showStep('menu');
    onClose();
  }

  function saveAndClose(write: () => Promise<unknown>, message: string): Promise<void> {
    return save(async () => {
      await write();
      closeSheet();
      showToast({ message });
    });
  }

  if (!palette) return <Sheet visible={false} title="" onClose={closeSheet} />;
  const { id, name, isActive } = palette;

  if (step === 'rename') {
    return (
      <Sheet visible title="Rename palette" onClose={closeSheet}>
        <PaletteNameForm
          initialName={name}
          submitTitle="Save name"
          onSubmit={(newName) => renaming.mutateAsync({ id, name: newName }).then(closeSheet)}
        />
      </Sheet>
    );
  }

  if (step === 'delete') {
    const activationText =
      isActive && palettes.length > 1 ? ' Another palette will become the active one.' : '';
    return (
      <Sheet visible title={`Delete “${name}”?`} onClose={closeSheet}>
        <Confirmation
          message={`This can’t be undone. Your recipes and custom paints are kept.${activationText}`}
          confirmTitle="Delete palette"
          onConfirm={() =>
            saveAndClose(() => deletion.mutateAsync(id).then(onDeleted), `Deleted “${name}”`)
          }
          onCancel={closeSheet}
          busy={isSaving}
          error={saveError}
        />
      </Sheet>
    );
  }

  return (
    <Sheet visible title={name} onClose={closeSheet}>
      {saveError ? <Notice isError message={saveError} /> : null}
      <View>
        {!isActive && (
          <ListRow
            icon={Check}
            title="Make active"
            description="Mix uses the active palette."
            onPress={() => saveAndClose(() => activation.mutateAsync(id), `Mix now uses “${name}”`)}
          />
        )}
        <ListRow icon={Pencil} title="Rename" onPress={() => showStep('rename')} />
        <ListRow
          icon={Copy}
          title="Duplicate"
          onPress={() => saveAndClose(() => duplication.mutateAsync(id), `Duplicated “${name}”`)}
        />
        <ListRow destructive icon={Trash} title="Delete" onPress={() => showStep('delete')} />
      </View>
    </Sheet>
  );
}
