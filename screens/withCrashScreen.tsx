import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '@/src/screens/recovery/CrashScreen';

interface Layout {
  children: ReactElement;
  navigation?: { canGoBack(): boolean; goBack(): void };
}

/** Keeps a screen that throws from taking the rest of the app with it. */
export const withCrashScreen = ({ children, navigation }: Layout): ReactElement => (
  <ErrorBoundary
    fallbackRender={({ error, resetErrorBoundary }) => (
      <CrashScreen
        error={error}
        onRetry={resetErrorBoundary}
        onBack={navigation?.canGoBack() ? () => navigation.goBack() : undefined}
      />
    )}
  >
    {children}
  </ErrorBoundary>
);
