import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Screen } from '@/components/Screen';
import { ChecklistOverview } from '@/src/containers/checklists/ChecklistOverview';
import type { ScreenProps } from '../routes';

export function ChecklistsScreen({ navigation }: ScreenProps<'Checklists'>): ReactElement {
  return (
    <Screen
      title="Checklists"
      action={
        <Button
          kind="plain"
          icon="add"
          label="New checklist"
          onPress={() => navigation.navigate('TemplateName', {})}
        />
      }
    >
      <ChecklistOverview
        onEdit={(templateId) => navigation.navigate('Template', { templateId })}
        onAskWhichRocket={(templateId) => navigation.navigate('RunStart', { templateId })}
        onRun={(run) => navigation.navigate('Run', run)}
      />
    </Screen>
  );
}
