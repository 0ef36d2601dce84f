import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Checkbox } from '@/components/fields/Checkbox';
import { Choice } from '@/components/fields/Choice';
import { MomentField } from '@/components/fields/MomentField';
import { Facts } from '@/components/figures';
import { Section } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { clockOf, onDayWithoutClockChange } from '@/services/dates';
import { openSystemSettings } from '@/services/device/system';
import { MARGINAL_FROM, OVERSTABLE_ABOVE, STABLE_FROM } from '@/services/stability';
import { setRemindersOn } from '@/stores/inventory/reminder';
import { selectSettings } from '@/stores/settings/selectors';
import { settingsChanged } from '@/stores/settings/slice';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

const UNITS = [
  { value: 'metric', label: 'Metric (mm, g)' },
  { value: 'imperial', label: 'Imperial (in, oz)' },
] as const;

export function UnitsSetting(): ReactElement {
  const dispatch = useAppDispatch();
  const { units } = useAppSelector(selectSettings);
  return (
    <Choice
      label="Units"
      options={UNITS}
      value={units}
      onChange={(chosen) => dispatch(settingsChanged({ units: chosen }))}
      help="Motor diameters stay in mm, and thrust in N."
    />
  );
}

export function ReminderSetting(): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { remindersOn, reminderTime } = useAppSelector(selectSettings);
  const access = useAppSelector((state) => state.session.reminderAccess);
  const isBannerOnly = access === 'unsupported';
  return (
    <Section title="Low stock">
      <Checkbox
        label="Daily reminder"
        help={
          isBannerOnly
            ? 'In a browser, this is a banner on the Rockets tab while a part is low.'
            : 'At most one a day, and only while a part is low.'
        }
        value={remindersOn}
        onChange={(on) => void dispatch(setRemindersOn(on))}
      />
      {remindersOn && !isBannerOnly && (
        <MomentField
          mode="time"
          label="Reminder time"
          format={format}
          value={onDayWithoutClockChange(reminderTime)}
          onChange={(time) => dispatch(settingsChanged({ reminderTime: clockOf(time) }))}
        />
      )}
      {remindersOn && access === 'denied' && (
        <Notice
          tone="info"
          text="Notifications are off for this app, so a banner on the Rockets tab reminds you instead."
        >
          <Button label="Open Settings" onPress={() => void openSystemSettings()} />
        </Notice>
      )}
    </Section>
  );
}

export function Thresholds(): ReactElement {
  const format = useFormat();
  const [marginal, stable, overstable] = [MARGINAL_FROM, STABLE_FROM, OVERSTABLE_ABOVE].map((calibers) =>
    format.fixed(calibers, 1),
  );
  return (
    <Section title="Stability thresholds">
      <Facts
        facts={[
          ['Unstable', `under ${marginal} cal`],
          ['Marginal', `${marginal} to under ${stable} cal`],
          ['Stable', `${stable} cal or more`],
          ['Overstable note', `over ${overstable} cal`],
        ]}
      />
    </Section>
  );
}
