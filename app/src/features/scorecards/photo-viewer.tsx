import { getItem } from '@golf/core';
import Images from 'lucide-react-native/icons/images';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { Image, ScrollView, useWindowDimensions, View } from 'react-native';
import type { Photo } from '../../services/photos';
import { IconButton } from '../../ui/button';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';

const WINDOW_HEIGHT_SHARE = 0.25;
const ZOOMED_WIDTH = 900;

const useStyles = createThemedStyles((colors) => ({
  viewer: { backgroundColor: colors.bandRaised, overflow: 'hidden' },
  fittedImage: { width: '100%', height: '100%' },
  controls: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.band,
  },
}));

/** Shows one of `photos` whole, or enlarged and scrollable. Renders nothing without a photo. */
export function PhotoViewer({ photos }: { photos: readonly Photo[] }): ReactNode {
  const styles = useStyles();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
  const [photoIndex, setPhotoIndex] = useState(0);
  const [zoomedHeight, setZoomedHeight] = useState<number | null>(null);
  if (photos.length === 0) return null;

  const { uri } = getItem(photos, photoIndex % photos.length);
  const zoomIn = (): void =>
    Image.getSize(uri, (imageWidth, imageHeight) => setZoomedHeight((ZOOMED_WIDTH * imageHeight) / imageWidth));
  const showNextPhoto = (): void => {
    setPhotoIndex(photoIndex + 1);
    setZoomedHeight(null);
  };
  const imageProps = { source: { uri }, resizeMode: 'contain', accessibilityLabel: 'Your photo of the card' } as const;
  return (
    <View style={[styles.viewer, { height }]}>
      {zoomedHeight === null ? (
        <Image {...imageProps} style={styles.fittedImage} />
      ) : (
        <ScrollView tabIndex={0} nestedScrollEnabled>
          <ScrollView tabIndex={0} horizontal>
            <Image {...imageProps} style={{ width: ZOOMED_WIDTH, height: zoomedHeight }} />
          </ScrollView>
        </ScrollView>
      )}
      <View style={styles.controls}>
        {photos.length > 1 && (
          <IconButton icon={Images} label="Show the other side" color="onBand" onPress={showNextPhoto} />
        )}
        {zoomedHeight === null ? (
          <IconButton icon={ZoomIn} label="Zoom in" color="onBand" onPress={zoomIn} />
        ) : (
          <IconButton icon={ZoomOut} label="Zoom out" color="onBand" onPress={() => setZoomedHeight(null)} />
        )}
      </View>
    </View>
  );
}
