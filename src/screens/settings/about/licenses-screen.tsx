import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import licenseGroups from '../../../../assets/licenses.json';
import { navigateBack } from '../../routes';
import { RowGroup, Section } from '../section';

export function LicensesScreen(): ReactElement {
  return (
    <Screen title="Open-source licences" onBack={navigateBack}>
      <Text variant="note" tone="muted">
        This app is built with these libraries and typefaces. Thank you to the people who make them.
      </Text>
      {licenseGroups.map(({ license, notices }) => (
        <Section key={license} title={license}>
          <RowGroup>
            {notices.map(({ packageNames, copyright }) => (
              <View key={packageNames[0]} accessible className="gap-0.5 py-3">
                <Text variant="label">{packageNames.join(', ')}</Text>
                {copyright !== null && (
                  <Text variant="caption" tone="muted">
                    {copyright}
                  </Text>
                )}
              </View>
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
