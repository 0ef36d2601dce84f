import type { ReactElement } from 'react';
import { BuildLog } from '@/src/containers/build-log/BuildLog';
import { useOpenRocketId, type ScreenProps } from '../routes';

export function BuildLogScreen({ navigation }: ScreenProps<'BuildLog'>): ReactElement {
  const rocketId = useOpenRocketId();
  return (
    <BuildLog
      rocketId={rocketId}
      onEdit={(entryId) => navigation.navigate('LogEntry', { rocketId, entryId })}
      onView={(entryId, among) => navigation.navigate('Photo', { rocketId, entryId, among })}
      onLabel={(entryIds) => navigation.navigate('Label', { rocketId, entryIds })}
    />
  );
}
