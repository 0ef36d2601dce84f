import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { PhotoEntry, PixelSize } from '@/services/records';
import { LAYOUT } from '../layout';
import { useColors } from '../theme';
import { StoredPhoto } from './StoredPhoto';

interface Props {
  photos: PhotoEntry[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pinch or double-tap to zoom, swipe for the next. Only a photo and its two neighbours are loaded. */
export function PhotoGallery({ photos, index, onIndexChange }: Props): ReactElement {
  const gallery = useRef<GalleryRefType>(null);
  const swipedTo = useRef(index);
  const [room, setRoom] = useState<PixelSize | null>(null);

  useEffect(() => {
    if (index !== swipedTo.current) gallery.current?.setIndex(index);
  }, [index]);

  return (
    <View
      style={[LAYOUT.fill, { backgroundColor: useColors().lightbox, overflow: 'hidden' }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
      testID="gallery"
    >
      {room && (
        <Gallery
          ref={gallery}
          data={photos}
          keyExtractor={(photo) => photo.id}
          initialIndex={index}
          windowSize={3}
          maxScale={4}
          tapOnEdgeToItem={false}
          onIndexChange={(next) => onIndexChange((swipedTo.current = next))}
          renderItem={({ photoUri, photoSize, text }) => (
            <StoredPhoto
              name={photoUri}
              description={text ?? 'Build photo'}
              {...fitContainer(photoSize ? photoSize.width / photoSize.height : 1, room)}
            />
          )}
        />
      )}
    </View>
  );
}
