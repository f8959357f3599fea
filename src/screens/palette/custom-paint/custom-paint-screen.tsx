import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/screen';
import type { Paint } from '@/domain/paint';
import { useCreateCustomPaint, usePaint, useUpdateCustomPaint } from '@/hooks/use-paints';
import { navigateBack } from '../../routes';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { QueryFallback } from '../../shared/query-fallback';
import { CustomPaintForm } from './custom-paint-form';

function NewPaintScreen({ paletteId }: { paletteId: string | undefined }): ReactElement {
  const creation = useCreateCustomPaint();
  return <CustomPaintForm onSave={(paint) => creation.mutateAsync({ paint, paletteId })} />;
}

function EditPaintScreen({ paintId }: { paintId: string }): ReactElement {
  const paintQuery = usePaint(paintId);
  const update = useUpdateCustomPaint();
  // The form keeps the paint as it was opened, also while the screen leaves after a deletion.
  const [openedPaint, setOpenedPaint] = useState<Paint>();
  if (!openedPaint && paintQuery.data?.isCustom) setOpenedPaint(paintQuery.data);

  if (openedPaint) {
    return (
      <CustomPaintForm
        paint={openedPaint}
        onSave={(changes) => update.mutateAsync({ id: paintId, changes })}
      />
    );
  }
  if (paintQuery.data !== undefined) return <NotFoundScreen subject="custom paint" />;
  return (
    <Screen title="Edit paint" onBack={navigateBack}>
      <QueryFallback queries={[paintQuery]} subject="this paint" />
    </Screen>
  );
}

export function CustomPaintScreen(): ReactElement {
  const { paintId, paletteId } = useLocalSearchParams<{ paintId?: string; paletteId?: string }>();
  if (paintId === undefined) return <NewPaintScreen paletteId={paletteId} />;
  return <EditPaintScreen key={paintId} paintId={paintId} />;
}
