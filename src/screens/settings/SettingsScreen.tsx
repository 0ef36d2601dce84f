import { useState, type ReactElement } from 'react';
import { Section } from '@/components/layout';
import { Page, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { LevelChoice } from '@/src/containers/motors/LevelChoice';
import { DeleteAllData } from '@/src/containers/settings/DeleteAllData';
import { ReminderSetting, Thresholds, UnitsSetting } from '@/src/containers/settings/Preferences';
import { SetAsideData } from '@/src/containers/storage/SetAsideData';
import type { ScreenProps } from '../routes';

export function SettingsScreen({ navigation, route }: ScreenProps<'Settings'>): ReactElement {
  const [timesDeleted, setTimesDeleted] = useState(0);
  const startAfresh = (): void => {
    setTimesDeleted(timesDeleted + 1);
    // The other tabs are dropped, with their searches and notices, and start anew when they are opened.
    navigation.reset({ index: 0, routes: [route] });
  };
  return (
    <Screen title="Settings">
      <Page>
        <UnitsSetting />
        <LevelChoice />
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
          <SetAsideData key={timesDeleted} />
          <DeleteAllData onDeleted={startAfresh} />
        </Section>
      </Page>
    </Screen>
  );
}
