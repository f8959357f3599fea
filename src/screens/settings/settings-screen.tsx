import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Blend from 'lucide-react-native/icons/blend';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Quote from 'lucide-react-native/icons/quote';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { MIXING_MODEL_IDS } from '@/domain/mixing/mixing-model';
import type { Appearance, Settings } from '@/domain/settings';
import { useServices } from '@/hooks/use-services';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import { navigateBack } from '../routes';
import { useShowSaveError } from '../shared/use-show-save-error';
import { describeLastBackup } from './format-backup-time';
import { MixingModelOption } from './mixing-model-option';
import { Section } from './section';
import { SETTINGS_ROUTES } from './settings-routes';

const APPEARANCE_OPTIONS: { value: Appearance; title: string }[] = [
  { value: 'system', title: 'System' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
];

interface LinkRowProps {
  title: string;
  description?: string;
  icon: LucideIcon;
  href: Href;
}

function LinkRow({ href, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={<Icon icon={ChevronRight} size={18} tone="muted" />}
      onPress={() => router.navigate(href)}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { appVersion } = useServices();
  const appearance = useSetting('appearance');
  const mixingModelId = useSetting('mixingModelId');
  const lastBackupAt = useSetting('lastBackupAt');
  const updateSettings = useUpdateSettings();
  const showSaveError = useShowSaveError();

  function saveSettings(changes: Partial<Settings>): void {
    updateSettings.mutate(changes, { onError: showSaveError });
  }

  return (
    <Screen title="Settings" onBack={navigateBack}>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => saveSettings({ appearance: value })}
        />
      </Section>

      <Section title="Mixing model">
        <View role="radiogroup" aria-label="Mixing model">
          <RowGroup>
            {MIXING_MODEL_IDS.map((modelId) => (
              <MixingModelOption
                key={modelId}
                modelId={modelId}
                isSelected={modelId === mixingModelId}
                onSelect={() => saveSettings({ mixingModelId: modelId })}
              />
            ))}
          </RowGroup>
        </View>
      </Section>

      <Section title="Your work">
        <RowGroup>
          <LinkRow
            title="Backup and restore"
            description={describeLastBackup(lastBackupAt)}
            icon={Archive}
            href={SETTINGS_ROUTES.backup}
          />
          <LinkRow
            title="Privacy"
            description="Nothing leaves this phone"
            icon={Lock}
            href={SETTINGS_ROUTES.privacy}
          />
        </RowGroup>
      </Section>

      <Section title="About">
        <RowGroup>
          <LinkRow title="How matches are estimated" icon={Blend} href={SETTINGS_ROUTES.matches} />
          <LinkRow title="Data credits" icon={Quote} href={SETTINGS_ROUTES.credits} />
          <LinkRow title="Open-source licences" icon={Scale} href={SETTINGS_ROUTES.licenses} />
        </RowGroup>
      </Section>

      <Text variant="caption" tone="muted" className="text-center">
        Version {appVersion}
      </Text>
    </Screen>
  );
}
