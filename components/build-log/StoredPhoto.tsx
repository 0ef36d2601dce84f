import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isPng } from '@/services/build-log/photos';
import { photoFiles } from '@/services/device/photo-files';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { PALETTES, SPACE, themedStyles } from '../theme';

type Found = { name: string; uri: string | null };

/** Undefined while looking, and null if the file is missing. */
function usePhotoUri(name: string): [uri: string | null | undefined, giveUp: () => void] {
  const [found, setFound] = useState<Found>();
  useEffect(() => {
    let wanted = true;
    const opening = photoFiles.open(name).catch(() => null);
    void opening.then((photo) => wanted && setFound({ name, uri: photo?.uri ?? null }));
    return () => {
      wanted = false;
      void opening.then((photo) => photo?.close());
    };
  }, [name]);
  return [found?.name === name ? found.uri : undefined, () => setFound({ name, uri: null })];
}

interface Props {
  /** A photo's or a thumbnail's name in the document folder. */
  name: string;
  description: string;
  width: number;
  height: number;
}

export function StoredPhoto({ name, description, width, height }: Props): ReactElement {
  const styles = useStyles();
  const [uri, giveUp] = usePhotoUri(name);
  return (
    <View style={[styles.frame, uri && isPng(name) ? styles.paper : null, { width, height }]}>
      {uri ? (
        // Cached in memory only, or a deleted photo would live on in the disk cache.
        <Image
          source={{ uri }}
          accessibilityLabel={description}
          contentFit="contain"
          cachePolicy="memory"
          recyclingKey={name}
          onError={giveUp}
          style={styles.photo}
        />
      ) : (
        uri === null && (
          <>
            <Icon name="missing" color="faint" />
            <Text variant="note" style={styles.missing}>
              Photo missing
            </Text>
          </>
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, backgroundColor: colors.well },
  // A drawing in black ink would vanish on a dark page.
  paper: { backgroundColor: PALETTES.light.sheet },
  photo: { width: '100%', height: '100%', pointerEvents: 'none' },
  missing: { textAlign: 'center' },
}));
