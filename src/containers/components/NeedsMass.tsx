import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Notice } from '@/components/Notice';

export interface MassRoutes {
  onWeighWhole: () => void;
  onAddComponent: () => void;
}

/** What a rocket with no mass is offered. A finished kit needs only the first. */
export const NeedsMass = ({
  onWeighWhole,
  onAddComponent,
}: Partial<MassRoutes> & Pick<MassRoutes, 'onWeighWhole'>): ReactElement => (
  <Notice
    tone="info"
    title="Add at least one component"
    text="Or, if the rocket is built, just weigh it whole and find where it balances. That is all that a finished kit needs."
  >
    <Button kind="primary" icon="scale" label="Weigh the whole rocket" onPress={onWeighWhole} />
    {onAddComponent && <Button icon="add" label="Add component" onPress={onAddComponent} />}
  </Notice>
);
