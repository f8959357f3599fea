import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import licenses from '../../../../assets/licenses.json';
import { navigateBack } from '../../routes';

type License = (typeof licenses)[number];

const MAX_LISTED_PACKAGE_COUNT = 3;

function describePackages({ notices }: License): string {
  const names = notices.flatMap(({ packageNames }) => packageNames);
  return names.length > MAX_LISTED_PACKAGE_COUNT ? `${names.length} libraries` : names.join(', ');
}

function LicenseText({ license }: { license: License }): ReactElement {
  return (
    <>
      <Text variant="note">{license.text}</Text>
      <RowGroup>
        {license.notices.map(({ packageNames, copyright }) => (
          <View key={copyright} accessible className="gap-0.5 py-3">
            <Text variant="label">{packageNames.join(', ')}</Text>
            {copyright !== '' && (
              <Text variant="caption" tone="muted">
                {copyright}
              </Text>
            )}
          </View>
        ))}
      </RowGroup>
    </>
  );
}

export function LicensesScreen(): ReactElement {
  const [selectedLicense, setSelectedLicense] = useState<License | null>(null);
  return (
    <Screen title="Open-source licences" onBack={navigateBack}>
      <Text variant="note" tone="muted">
        This app is built with these libraries and typefaces. Thank you to the people who make them.
      </Text>
      <RowGroup>
        {licenses.map((license, index) => (
          <ListRow
            key={index}
            title={`${license.licenseId} licence`}
            description={describePackages(license)}
            trailing={<Icon icon={ChevronRight} size={18} tone="muted" />}
            onPress={() => setSelectedLicense(license)}
          />
        ))}
      </RowGroup>
      <Sheet
        visible={selectedLicense !== null}
        title={`${selectedLicense?.licenseId} licence`}
        onClose={() => setSelectedLicense(null)}
      >
        {selectedLicense && <LicenseText license={selectedLicense} />}
      </Sheet>
    </Screen>
  );
}
