import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { BackupSummary } from '@/domain/backup/backup-summary';
import { formatBackupTime } from '../format-backup-time';
import { BackupStatus } from './backup-status';
import { formatNumber, hasRecords, RECORD_LABELS } from './record-labels';
import type { BackupFlow } from './use-backup-flow';

function describeAddedCount(foundCount: number, addedCount: number): string {
  if (foundCount === 0) return 'None in this backup';
  if (addedCount === 0) return 'Already on this phone';
  if (addedCount === foundCount) return 'Will be added';
  return `${formatNumber(addedCount)} will be added, ${formatNumber(foundCount - addedCount)} already here`;
}

function describeRestore({ found, added }: BackupSummary): string {
  if (!hasRecords(found)) return 'This backup is empty, so there is nothing to restore.';
  if (!hasRecords(added)) return 'Everything in this backup is already on this phone.';
  return 'Nothing on this phone is deleted or overwritten. If a name is taken, or you have changed something since, the backup’s version is added as a copy.';
}

interface RestoreReviewProps {
  summary: BackupSummary;
  flow: BackupFlow;
  onBack: () => void;
}

/** Shows what a validated backup holds, before anything is written. */
export function RestoreReview({ summary, flow, onBack }: RestoreReviewProps): ReactElement {
  const { createdAt, found, added } = summary;
  const isRestoring = flow.activity !== null;
  return (
    <Screen
      title="Restore a backup"
      onBack={onBack}
      footer={
        <>
          <BackupStatus {...flow} />
          {hasRecords(added) && (
            <Button title="Restore" busy={isRestoring} onPress={flow.restoreBackup} />
          )}
          <Button
            variant="secondary"
            title={hasRecords(added) ? 'Cancel' : 'Done'}
            disabled={isRestoring}
            onPress={flow.closeBackup}
          />
        </>
      }
    >
      <View className="gap-0.5 pt-1">
        <Text variant="note" tone="muted">
          This backup was saved on
        </Text>
        <Text variant="figure">{formatBackupTime(createdAt)}</Text>
      </View>
      <RowGroup>
        {RECORD_LABELS.map(({ kind, title }) => (
          <View key={kind} accessible className="flex-row items-center gap-3 py-3">
            <View className="flex-1">
              <Text variant="bodyMedium">{title}</Text>
              <Text variant="caption" tone="muted">
                {describeAddedCount(found[kind], added[kind])}
              </Text>
            </View>
            <Text variant="figure" tone={added[kind] > 0 ? 'ink' : 'muted'}>
              {formatNumber(found[kind])}
            </Text>
          </View>
        ))}
      </RowGroup>
      <Text variant="note" tone="muted">
        {describeRestore(summary)}
      </Text>
    </Screen>
  );
}
