import type { ReactElement } from 'react';
import { BuildLog } from '@/src/containers/build-log/BuildLog';
import { useOpenRocketId, type ScreenProps } from '../routes';

export function BuildLogScreen({ navigation }: ScreenProps<'BuildLog'>): ReactElement {
  const rocketId = useOpenRocketId();
  return (
    <BuildLog
      rocketId={rocketId}
      onEdit={(entryId) => navigation.navigate('LogEntry', { rocketId, entryId })}
      onView={(entryId, filter) => navigation.navigate('Photo', { rocketId, entryId, filter })}
      onLabel={(entryIds) => navigation.navigate('PhotoBatch', { rocketId, entryIds })}
      onChangeSelected={(entryIds) => navigation.navigate('LogSelection', { rocketId, entryIds })}
    />
  );
}
