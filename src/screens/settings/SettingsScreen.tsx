import type { ReactElement } from 'react';
import { Section } from '@/components/layout';
import { Page, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { DeleteAllData } from '@/src/containers/settings/DeleteAllData';
import { ReminderSetting, Thresholds, UnitsSetting } from '@/src/containers/settings/Preferences';
import { SetAsideData } from '@/src/containers/storage/SetAsideData';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <Page>
        <UnitsSetting />
        <ReminderSetting />
        <Thresholds />
        <Section title="Credits">
          <Text>
            Motor data comes from ThrustCurve.org and its contributors. The typeface is IBM Plex Sans, and the
            icons are Lucide.
          </Text>
        </Section>
        <Section title="Your data">
          <Text>Everything is stored on this device. The app has no account and sends nothing.</Text>
          <SetAsideData />
          <DeleteAllData />
        </Section>
      </Page>
    </Screen>
  );
}
