import type { ReactElement } from 'react';
import { BuildLog } from '@/src/containers/build-log/BuildLog';
import { useOpenRocketId, type ScreenProps } from '../routes';

export function BuildLogScreen({ navigation }: ScreenProps<'BuildLog'>): ReactElement {
  const rocketId = useOpenRocketId();
  return (
    <BuildLog
      rocketId={rocketId}
      onWriteNote={() => navigation.navigate('LogEntry', { rocketId })}
      onOpen={({ kind, id: entryId }, filter) =>
        kind === 'photo'
          ? navigation.navigate('Photo', { rocketId, entryId, filter })
          : navigation.navigate('LogEntry', { rocketId, entryId })
      }
    />
  );
}
