import { usePreventRemove } from 'expo-router/react-navigation';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { useShowToast } from '@/components/toast';
import { navigateBack } from '../../routes';
import { useKeepAwakeWhileFocused } from '../../shared/use-keep-awake-while-focused';
import { FactRow } from '../fact-row';
import { Section } from '../section';
import { BackupStatus } from './backup-status';
import { LibraryCard } from './library-card';
import { RestoreReview } from './restore-review';
import { useBackupFlow } from './use-backup-flow';

export function BackupScreen(): ReactElement {
  const flow = useBackupFlow();
  const { activity, summary } = flow;
  const showToast = useShowToast();
  useKeepAwakeWhileFocused();

  // Leaving would close the file under a running step, and hide its outcome.
  function handleBlockedBack(): void {
    if (activity) showToast({ message: 'Please wait for this to finish' });
    else flow.closeBackup();
  }
  usePreventRemove(activity !== null || summary !== null, handleBlockedBack);

  if (summary) return <RestoreReview summary={summary} flow={flow} onBack={handleBlockedBack} />;
  return (
    <Screen
      title="Backup and restore"
      onBack={navigateBack}
      footer={
        <>
          <BackupStatus {...flow} />
          <Button
            title="Save a backup"
            icon={Download}
            busy={activity?.step === 'save'}
            disabled={activity?.step === 'check'}
            onPress={flow.saveBackup}
          />
          <Button
            variant="secondary"
            title="Restore from a file"
            icon={ArchiveRestore}
            busy={activity?.step === 'check'}
            disabled={activity?.step === 'save'}
            onPress={flow.pickBackup}
          />
        </>
      }
    >
      <Section title="On this phone">
        <LibraryCard />
      </Section>
      <Section title="How it works">
        <RowGroup>
          <FactRow icon={Download} title="One file holds everything">
            You choose the folder. Keep a copy away from this phone, as there is no cloud backup.
          </FactRow>
          <FactRow icon={Smartphone} title="Moving to a new phone">
            Send the file across, then restore it there.
          </FactRow>
          <FactRow icon={ArchiveRestore} title="Restoring only adds">
            You see what is in the file first. Nothing on the phone is deleted or overwritten.
          </FactRow>
        </RowGroup>
      </Section>
    </Screen>
  );
}
