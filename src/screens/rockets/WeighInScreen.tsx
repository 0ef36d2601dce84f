import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { CorrectionForm } from '@/src/containers/components/CorrectionForm';
import { WeighInForm } from '@/src/containers/components/WeighInForm';
import type { ScreenProps } from '../routes';

export function WeighInScreen({ navigation, route }: ScreenProps<'WeighIn'>): ReactElement {
  const { weighInId, ...weighed } = route.params;
  return (
    <Screen title={weighInId ? 'Correct a line' : 'Weigh-in'} onBack={navigation.goBack}>
      {weighInId ? (
        <CorrectionForm {...weighed} lineId={weighInId} onDone={navigation.goBack} />
      ) : (
        <WeighInForm
          {...weighed}
          onCorrect={(lineId) => navigation.push('WeighIn', { ...weighed, weighInId: lineId })}
          onDone={navigation.goBack}
        />
      )}
    </Screen>
  );
}
