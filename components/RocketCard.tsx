import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spokenMargin } from '@/services/advice/wording';
import { thumbnailOf } from '@/services/build-log/photos';
import type { Loadout } from '@/services/loadout';
import type { Format } from '@/services/units';
import { StoredPhoto } from './build-log/StoredPhoto';
import { IconButton } from './buttons';
import { Silhouette } from './drawing/diagrams';
import { useSheetWidth, useSurfaces } from './layout';
import { MarginChip } from './MarginChip';
import { SwipeToDelete } from './SwipeToDelete';
import { Text } from './Text';
import { RADIUS, SPACE, TARGET, themedStyles } from './theme';

const PICTURE_HEIGHT = 84;
const COVER_WIDTH = 112;

interface Props {
  loadout: Loadout;
  coverUri: string | null;
  format: Format;
  onOpen: () => void;
  onDelete: () => void;
}

export function RocketCard({ loadout, coverUri, format, onOpen, onDelete }: Props): ReactElement {
  const styles = useStyles();
  const { sheet } = useSurfaces();
  const { rocket } = loadout;
  const drawingWidth = useSheetWidth() - (coverUri ? COVER_WIDTH + SPACE.m : 0);
  return (
    <View style={styles.card} testID="rocket-card">
      <SwipeToDelete
        label={`${rocket.name}: ${spokenMargin(loadout, format)}`}
        onPress={onOpen}
        onDelete={onDelete}
      >
        <View style={sheet}>
          <View style={styles.words}>
            <Text variant="heading">{rocket.name}</Text>
            <MarginChip loadout={loadout} format={format} />
            {rocket.lastExportAt && (
              <Text variant="note">{`Flight card exported ${format.when('date', rocket.lastExportAt)}`}</Text>
            )}
          </View>
          <View style={styles.pictures}>
            {coverUri && (
              <View style={styles.cover}>
                <StoredPhoto
                  name={thumbnailOf(coverUri)}
                  description={`Cover photo of ${rocket.name}`}
                  width={COVER_WIDTH}
                  height={PICTURE_HEIGHT}
                />
              </View>
            )}
            <Silhouette airframe={rocket} width={drawingWidth} height={PICTURE_HEIGHT} />
          </View>
        </View>
      </SwipeToDelete>
      <View style={styles.delete}>
        <IconButton icon="delete" color="faint" label={`Delete ${rocket.name}`} onPress={onDelete} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  card: { marginTop: SPACE.m },
  words: { padding: SPACE.m, paddingBottom: SPACE.s, paddingRight: TARGET, gap: SPACE.xs },
  pictures: { flexDirection: 'row', paddingBottom: SPACE.m },
  cover: { marginLeft: SPACE.m, borderRadius: RADIUS, overflow: 'hidden' },
  delete: { position: 'absolute', top: 2, right: 2 },
}));
