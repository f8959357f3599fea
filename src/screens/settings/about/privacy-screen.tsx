import Archive from 'lucide-react-native/icons/archive';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Image from 'lucide-react-native/icons/image';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { navigateBack } from '../../routes';
import { FactRow } from '../fact-row';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy" onBack={navigateBack}>
      <Text variant="figure" className="pt-1">
        Your palettes, recipes and photos stay on this phone.
      </Text>
      <RowGroup>
        <FactRow icon={EyeOff} title="Nothing is collected">
          There is no account, advertising, analytics or crash reporting.
        </FactRow>
        <FactRow icon={WifiOff} title="No connection is used">
          The catalogue and all of the mixing are built in, so everything works in flight mode.
        </FactRow>
        <FactRow icon={Image} title="Only the photos you pick">
          The app keeps a small copy of each reference photo, without its location or camera
          details. Deleting the copy leaves your original alone.
        </FactRow>
        <FactRow icon={CloudOff} title="No cloud backup">
          The app stays out of iCloud and Google backups. Deleting the app deletes your work, unless
          you have saved a backup file.
        </FactRow>
        <FactRow icon={Archive} title="Your backup file is yours">
          It goes only where you put it. It includes your reference photos and has no password, so
          share it with care.
        </FactRow>
      </RowGroup>
    </Screen>
  );
}
