import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Spread } from '@/components/layout';
import type { WordedFinding } from '@/services/advice/finding-table';
import { confirmMasses, weighAtLiftoff } from '@/services/masses/edits';
import { CONFIRMABLE } from '@/services/records';
import { editBuild } from '@/stores/rockets/thunks';
import { useAppDispatch } from '../hooks';

interface Props {
  rocketId: string;
  finding: WordedFinding;
  onWeighWhole: () => void;
}

export function ClearOverride({
  rocketId,
  label = 'Clear the override',
}: {
  rocketId: string;
  label?: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  return <Button label={label} onPress={() => dispatch(editBuild(rocketId, weighAtLiftoff(null)))} />;
}

/** The ways out of a finding about the masses. */
export function MassRemedies({
  rocketId,
  finding: { kind, remedies },
  onWeighWhole,
}: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  if (kind === 'liftoff-replaced') return <ClearOverride rocketId={rocketId} label="Understood" />;
  if (!remedies?.includes('weigh')) return null;
  const doubt = CONFIRMABLE.find((each) => each === kind);
  return (
    <Spread>
      <Button icon="scale" label="Weigh the whole rocket" onPress={onWeighWhole} />
      {doubt && (
        <Button
          label="The masses are right"
          onPress={() => dispatch(editBuild(rocketId, confirmMasses(doubt)))}
        />
      )}
      {kind === 'extra-mass' && <ClearOverride rocketId={rocketId} />}
    </Spread>
  );
}
