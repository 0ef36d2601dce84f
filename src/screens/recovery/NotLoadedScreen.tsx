import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/buttons';
import { EmptyState } from '@/components/EmptyState';
import { LAYOUT } from '@/components/layout';
import { Page, Screen } from '@/components/Screen';
import { useColors } from '@/components/theme';

interface Props {
  hasFailed: boolean;
  onRetry: () => void;
  onBack?: () => void;
}

/** Stands in for a screen that a browser is still fetching, or could not fetch. */
export function NotLoadedScreen({ hasFailed, onRetry, onBack }: Props): ReactElement {
  const { accent } = useColors();
  return (
    <Screen title={hasFailed ? 'Not loaded' : 'Loading'} onBack={onBack}>
      {hasFailed ? (
        <Page>
          <EmptyState
            icon="warning"
            title="Part of the app could not be fetched"
            text="Your rockets are safe. Check the connection and try again, or else reload the page."
          >
            <Button kind="primary" label="Try again" onPress={onRetry} />
          </EmptyState>
        </Page>
      ) : (
        <ActivityIndicator aria-label="Loading" color={accent} size="large" style={LAYOUT.fill} />
      )}
    </Screen>
  );
}
