import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { TemplateEditor } from '@/src/containers/checklists/TemplateEditor';
import type { ScreenProps } from '../routes';

export function TemplateScreen({ navigation, route }: ScreenProps<'Template'>): ReactElement {
  const { templateId } = route.params;
  return (
    <Screen title="Edit checklist" onBack={navigation.goBack}>
      <TemplateEditor
        templateId={templateId}
        onRename={() => navigation.navigate('TemplateName', { templateId })}
        onEditStep={(stepId) => navigation.navigate('Step', { templateId, stepId })}
      />
    </Screen>
  );
}
