import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Spread } from '@/components/layout';
import type { WordedFinding } from '@/services/advice/finding-table';
import { confirmMasses } from '@/services/masses/edits';
import { editBuild } from '@/stores/rockets/thunks';
import { useAppDispatch } from '../hooks';

interface Props {
  rocketId: string;
  finding: WordedFinding;
  onWeighWhole: () => void;
}

/** The ways out of a finding about the masses. */
export function MassRemedies({ rocketId, finding: { remedies }, onWeighWhole }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  if (!remedies?.includes('weigh')) return null;
  return (
    <Spread>
      <Button icon="scale" label="Weigh the whole rocket" onPress={onWeighWhole} />
      {remedies.includes('confirm') && (
        <Button label="The masses are right" onPress={() => dispatch(editBuild(rocketId, confirmMasses))} />
      )}
    </Spread>
  );
}
