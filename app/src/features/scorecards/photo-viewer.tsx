import { getItem } from '@golf/core';
import Images from 'lucide-react-native/icons/images';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { Image, ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { Photo } from '../../services/photos';
import { IconButton } from '../../ui/button';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';

const ZOOMED_WIDTH = 900;

interface PhotoViewerProps {
  photos: readonly Photo[];
  /** The viewer's height as a fraction of the window's. */
  heightFraction?: number;
}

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

/** Scrolls both ways over content of `width` by `height`, starting at its centre. */
function CenteredScrollArea({
  width,
  height,
  children,
}: {
  width: number;
  height: number;
  children: ReactNode;
}): ReactNode {
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const scrollToCenter = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    verticalRef.current?.scrollTo({ y: (height - layout.height) / 2, animated: false });
    horizontalRef.current?.scrollTo({ x: (width - layout.width) / 2, animated: false });
  };
  return (
    <ScrollView ref={verticalRef} tabIndex={0} nestedScrollEnabled onLayout={scrollToCenter}>
      <ScrollView ref={horizontalRef} tabIndex={0} horizontal>
        {children}
      </ScrollView>
    </ScrollView>
  );
}

/** Shows one of `photos` whole, or enlarged and scrollable. Renders nothing without a photo. */
export function PhotoViewer({ photos, heightFraction = 0.25 }: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const height = useWindowDimensions().height * heightFraction;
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
        <CenteredScrollArea width={ZOOMED_WIDTH} height={zoomedHeight}>
          <Image {...imageProps} style={{ width: ZOOMED_WIDTH, height: zoomedHeight }} />
        </CenteredScrollArea>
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
