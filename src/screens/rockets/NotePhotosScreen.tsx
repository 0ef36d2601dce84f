import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { PhotoChooser } from '@/src/containers/build-log/PhotoChooser';
import type { ScreenProps } from '../routes';

export function NotePhotosScreen({ navigation, route }: ScreenProps<'NotePhotos'>): ReactElement {
  return (
    <Screen title="The note’s photos" onBack={navigation.goBack}>
      <PhotoChooser {...route.params} onDone={navigation.goBack} />
    </Screen>
  );
}
