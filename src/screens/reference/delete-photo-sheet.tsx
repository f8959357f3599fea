import type { ReactElement } from 'react';

import { Confirmation } from '@/components/confirmation';
import { Sheet } from '@/components/sheet';
import { getSaveErrorMessage } from '@/domain/rule-error';
import { useDeletePhoto } from '@/hooks/use-photos';

interface DeletePhotoSheetProps {
  /** The sheet is hidden while this is null. */
  photoId: string | null;
  onClose: () => void;
}

export function DeletePhotoSheet({ photoId, onClose }: DeletePhotoSheetProps): ReactElement {
  const { mutate: deletePhoto, isPending, error, reset } = useDeletePhoto();

  function closeSheet(): void {
    reset();
    onClose();
  }

  return (
    <Sheet visible={photoId !== null} title="Delete this photo?" onClose={closeSheet}>
      <Confirmation
        message="Its samples go too. Saved recipes stay in your Mixing Book, and the original stays in your photo library."
        confirmTitle="Delete"
        onConfirm={() => photoId && deletePhoto(photoId, { onSuccess: closeSheet })}
        onCancel={closeSheet}
        busy={isPending}
        error={error ? getSaveErrorMessage(error) : undefined}
      />
    </Sheet>
  );
}
