import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { CorrectionForm } from '@/src/containers/components/CorrectionForm';
import { WeighInForm } from '@/src/containers/components/WeighInForm';
import { WholeForm } from '@/src/containers/components/WholeForm';
import type { ScreenProps } from '../routes';

export function WeighInScreen({ navigation, route }: ScreenProps<'WeighIn'>): ReactElement {
  const { rocketId, componentId, weighInId: lineId } = route.params;
  const shared = { rocketId, onDone: navigation.goBack };
  const correct = (weighInId: string): void =>
    navigation.push('WeighIn', { rocketId, componentId, weighInId });
  return (
    <Screen title={lineId ? 'Correct a line' : 'Weigh-in'} onBack={navigation.goBack}>
      {componentId === undefined ? (
        <WholeForm {...shared} lineId={lineId} onCorrect={correct} />
      ) : lineId === undefined ? (
        <WeighInForm {...shared} componentId={componentId} onCorrect={correct} />
      ) : (
        <CorrectionForm
          {...shared}
          componentId={componentId}
          lineId={lineId}
          onComponentGone={() => navigation.popTo('Rocket', { rocketId })}
        />
      )}
    </Screen>
  );
}
