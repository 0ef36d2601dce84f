import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { WeighInForm } from '@/src/containers/components/WeighInForm';
import type { ScreenProps } from '../routes';

export function WeighInScreen({ navigation, route: { params } }: ScreenProps<'WeighIn'>): ReactElement {
  return (
    <Screen title={params.weighInId ? 'Correct a weigh-in' : 'Weigh-in'} onBack={navigation.goBack}>
      <WeighInForm
        {...params}
        onCorrect={(weighInId) => navigation.push('WeighIn', { ...params, weighInId })}
        onDone={navigation.goBack}
      />
    </Screen>
  );
}
