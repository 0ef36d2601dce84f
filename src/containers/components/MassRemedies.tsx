import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { useAsk } from '@/components/Dialog';
import { Spread } from '@/components/layout';
import type { BuildEdit } from '@/services/masses/build';
import { doubtOf } from '@/services/masses/doubt';
import { confirmComplete, forgetReshaping, weighAtLiftoff } from '@/services/masses/edits';
import { changeRocket, editBuild } from '@/stores/rockets/thunks';
import { useAppDispatch, useLoadout } from '../hooks';
import type { MassRoutes } from './mass-routes';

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

/** A whole weigh-in, and whatever else clears this rocket's doubt. */
export function MassRemedies({
  rocketId,
  onWeigh,
  onListParts,
}: { rocketId: string } & MassRoutes): ReactElement {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const loadout = useLoadout(rocketId);
  const { dry, whole, components } = loadout.masses;
  const doubt = dry && doubtOf(loadout);
  const cause = doubt?.cause;
  const saving = (edit: BuildEdit) => (): void => dispatch(editBuild(rocketId, edit));
  const askIfSame = (): void =>
    ask({
      title: 'Was the design only mistyped?',
      message:
        'Say so only if nothing on the real rocket has been cut, added or moved since its masses were given. They then stay where you typed them.',
      answers: [{ label: 'It was mistyped', onChoose: saving(forgetReshaping) }],
    });
  return (
    <Spread>
      <Button icon="scale" label="Weigh the whole rocket" onPress={() => onWeigh()} />
      {((cause === 'reshaped' && !whole) || (cause === 'lost' && components.length > 0)) && (
        <Button label="Check its parts" onPress={onListParts} />
      )}
      {cause === 'reshaped' && <Button label="The rocket is the same" onPress={askIfSame} />}
      {dry && (cause === 'front-heavy' || cause === 'no-tail') && (
        <Button label="That is all of it" onPress={saving(confirmComplete(dry))} />
      )}
      {doubt?.cause === 'unbalanced' && (
        <Button label="Give its balance point" onPress={() => onWeigh(doubt.part.id)} />
      )}
      {cause === 'recessed' && (
        <Button
          label="The motor is flush"
          onPress={() => dispatch(changeRocket(rocketId, { motorPosition: null }))}
        />
      )}
      {cause === 'override' && <ClearOverride rocketId={rocketId} />}
    </Spread>
  );
}
