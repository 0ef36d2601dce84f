import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Screen';
import { Text } from '@/components/Text';

interface Props {
  error: unknown;
  onRetry: () => void;
  onBack?: () => void;
}

export const CrashScreen = ({ error, onRetry, onBack }: Props): ReactElement => (
  <Page>
    <EmptyState
      icon="warning"
      title="This screen ran into a problem"
      text="What you had saved is not affected."
    >
      {onBack && <Button kind="primary" label="Go back" onPress={onBack} />}
      <Button label="Try again" onPress={() => onRetry()} />
      <Text variant="note">{String(error)}</Text>
    </EmptyState>
  </Page>
);
