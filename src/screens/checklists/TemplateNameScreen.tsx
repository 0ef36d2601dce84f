import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { TemplateForm } from '@/src/containers/checklists/TemplateForm';
import type { ScreenProps } from '../routes';

export function TemplateNameScreen({ navigation, route }: ScreenProps<'TemplateName'>): ReactElement {
  return (
    <Screen title={route.params.templateId ? 'Rename checklist' : 'New checklist'} onBack={navigation.goBack}>
      <TemplateForm
        {...route.params}
        onSaved={(templateId) => navigation.popTo('Template', { templateId })}
        onDeleted={() => navigation.popToTop()}
      />
    </Screen>
  );
}
