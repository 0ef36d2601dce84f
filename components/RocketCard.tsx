import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spokenVerdict, type Chip } from '@/services/advice/verdict';
import { thumbnailOf, tileAspectOf } from '@/services/build-log/photos';
import type { PhotoEntry, Rocket } from '@/services/records';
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
const COVER_HEIGHT = 112;

interface Props {
  rocket: Rocket;
  verdict: Chip;
  cover: PhotoEntry | undefined;
  format: Format;
  onOpen: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

export function RocketCard({
  rocket,
  verdict,
  cover,
  format,
  onOpen,
  onDuplicate,
  onDelete,
}: Props): ReactElement {
  const styles = useStyles();
  const { sheet } = useSurfaces();
  const coverWidth = Math.round(COVER_HEIGHT * Math.min(1.2, tileAspectOf(cover?.photoSize ?? null)));
  const drawingWidth = useSheetWidth() - (cover ? coverWidth + SPACE.m : 0);
  return (
    <View style={styles.card} testID="rocket-card">
      <SwipeToDelete label={`${rocket.name}: ${spokenVerdict(verdict)}`} onPress={onOpen} onDelete={onDelete}>
        <View style={sheet}>
          <View style={styles.words}>
            <Text variant="heading" style={styles.name}>
              {rocket.name}
            </Text>
            <MarginChip verdict={verdict} />
            {rocket.lastExportAt && (
              <Text variant="note">{`Flight card prepared ${format.when('date', rocket.lastExportAt)}`}</Text>
            )}
          </View>
          <View style={styles.pictures}>
            {cover && (
              <View style={styles.cover}>
                <StoredPhoto
                  name={thumbnailOf(cover.photoUri)}
                  description={`Cover photo of ${rocket.name}`}
                  width={coverWidth}
                  height={COVER_HEIGHT}
                />
              </View>
            )}
            <Silhouette airframe={rocket} width={drawingWidth} height={PICTURE_HEIGHT} />
          </View>
        </View>
      </SwipeToDelete>
      <View style={styles.actions}>
        <IconButton icon="copy" color="faint" label={`Duplicate ${rocket.name}`} onPress={onDuplicate} />
        <IconButton icon="delete" color="faint" label={`Delete ${rocket.name}`} onPress={onDelete} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  card: { marginTop: SPACE.m },
  words: { padding: SPACE.m, paddingBottom: SPACE.s, gap: SPACE.xs },
  name: { paddingRight: 2 * TARGET - SPACE.m, paddingBottom: 2 },
  pictures: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACE.m },
  cover: { marginLeft: SPACE.m, borderRadius: RADIUS, overflow: 'hidden' },
  actions: { flexDirection: 'row', position: 'absolute', top: 2, right: 2 },
}));
