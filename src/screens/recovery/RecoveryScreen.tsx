import type { ReactElement } from 'react';
import { Page } from '@/components/Screen';
import { RecoveryPanel } from '@/src/containers/storage/RecoveryPanel';

export function RecoveryScreen(): ReactElement {
  return (
    <Page>
      <RecoveryPanel />
    </Page>
  );
}
