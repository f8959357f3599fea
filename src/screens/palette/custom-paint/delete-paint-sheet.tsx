import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Confirmation } from '@/components/confirmation';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { Paint } from '@/domain/paint';
import { useDeleteCustomPaint, usePaintUsage } from '@/hooks/use-paints';
import { QueryFallback } from '../../shared/query-fallback';
import { useSave } from '../../shared/use-save';

const MAX_LISTED_NAME_COUNT = 6;

interface UsageGroupProps {
  title: string;
  records: readonly { name: string }[];
}

function UsageGroup({ title, records }: UsageGroupProps): ReactElement | null {
  if (records.length === 0) return null;
  const names = records.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => `“${name}”`);
  const hiddenCount = records.length - names.length;
  return (
    <View className="gap-0.5 rounded-button border border-border bg-card p-3">
      <Text variant="caption" tone="muted">
        {title}
      </Text>
      <Text variant="label">
        {names.join(', ') + (hiddenCount > 0 ? ` and ${hiddenCount} more` : '')}
      </Text>
    </View>
  );
}

interface DeletePaintSheetProps {
  visible: boolean;
  paint: Paint;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeletePaintSheet({
  visible,
  paint,
  onClose,
  onDeleted,
}: DeletePaintSheetProps): ReactElement {
  const usageQuery = usePaintUsage(paint.id);
  const deletion = useDeleteCustomPaint();
  const { save, isSaving, saveError, clearError } = useSave();
  const usage = usageQuery.data;
  const isUsed = usage !== undefined && usage.palettes.length + usage.recipes.length > 0;

  function closeSheet(): void {
    clearError();
    onClose();
  }

  return (
    <Sheet visible={visible} title={`Delete “${paint.name}”?`} onClose={closeSheet}>
      {isUsed && (
        <View className="gap-2">
          <UsageGroup title="It will be taken out of" records={usage.palettes} />
          <UsageGroup title="Recipes that use it will be kept" records={usage.recipes} />
        </View>
      )}
      {usage ? (
        <Confirmation
          message={`${isUsed ? '' : 'No palette or recipe uses it. '}This can’t be undone.`}
          confirmTitle="Delete"
          onConfirm={() => save(() => deletion.mutateAsync(paint.id).then(onDeleted))}
          onCancel={closeSheet}
          busy={isSaving}
          error={saveError}
        />
      ) : (
        <QueryFallback queries={[usageQuery]} subject="this paint’s palettes and recipes" />
      )}
    </Sheet>
  );
}
