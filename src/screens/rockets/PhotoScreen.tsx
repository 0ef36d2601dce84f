import type { ReactElement } from 'react';
import { PhotoViewer } from '@/src/containers/build-log/PhotoViewer';
import type { ScreenProps } from '../routes';

export function PhotoScreen({ navigation, route }: ScreenProps<'Photo'>): ReactElement {
  const { rocketId } = route.params;
  return (
    <PhotoViewer
      {...route.params}
      onEdit={(entryId) => navigation.navigate('LogEntry', { rocketId, entryId })}
      onClose={navigation.goBack}
    />
  );
}
