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
      <View className="flex-row flex-wrap gap-y-3">
        {RECORD_LABELS.map(({ kind, title, singularTitle }) => {
          const count = counts[kind];
          return (
            <View key={kind} accessible className="w-1/2 pr-2">
              <Text variant="figure">{count === undefined ? '–' : formatNumber(count)}</Text>
              <Text variant="caption" tone="muted">
                {count === 1 ? singularTitle : title}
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
