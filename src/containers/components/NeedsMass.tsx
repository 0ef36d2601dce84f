import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Notice } from '@/components/Notice';
import { useLoadout } from '../hooks';
import type { MassRoutes } from './mass-routes';

/** What a rocket with no mass is offered. A finished kit needs only the first. */
export function NeedsMass({
  rocketId,
  onWeigh,
  onListParts,
}: { rocketId: string } & MassRoutes): ReactElement | null {
  const { whole, components } = useLoadout(rocketId).masses;
  if (whole || components.length > 0) return null;
  return (
    <Notice
      tone="info"
      title="Add at least one component"
      text="A finished rocket needs only to be weighed whole and balanced. For one that is not built yet, type what its parts weigh."
    >
      <Button kind="primary" icon="scale" label="Weigh the whole rocket" onPress={() => onWeigh()} />
      <Button icon="components" label="List its parts" onPress={onListParts} />
    </Notice>
  );
}
