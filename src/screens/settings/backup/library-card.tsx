import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import type { RecordCounts } from '@/domain/backup/backup-summary';
import { usePaints } from '@/hooks/use-paints';
import { usePalettes } from '@/hooks/use-palettes';
import { usePhotos } from '@/hooks/use-photos';
import { useRecipes } from '@/hooks/use-recipes';
import { useSetting } from '@/hooks/use-settings';
import { describeLastBackup } from '../format-backup-time';
import { formatNumber, RECORD_LABELS } from './record-labels';

/** What a backup would hold, and when the last one was saved. */
export function LibraryCard(): ReactElement {
  const lastBackupAt = useSetting('lastBackupAt');
  const counts: Partial<RecordCounts> = {
    palettes: usePalettes().data?.length,
    customPaints: usePaints().data?.filter((paint) => paint.isCustom).length,
    recipes: useRecipes().data?.length,
    photos: usePhotos().data?.length,
  };
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        {RECORD_LABELS.map(({ kind, title }) => {
          const count = counts[kind];
          return (
            <View key={kind} accessible>
              <Text variant="figure">{count === undefined ? '–' : formatNumber(count)}</Text>
              <Text variant="caption" tone="muted">
                {title}
              </Text>
            </View>
          );
        })}
      </View>
      <View className="h-px bg-border" />
      <Text variant="label">{describeLastBackup(lastBackupAt)}</Text>
    </Card>
  );
}
