import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import type { ScreenHeaderProps } from '../../ui/screen-header';
import { SPACING } from '../../ui/theme';
import { PhotoViewer } from './photo-viewer';
import type { CardSide } from './read-photo';

interface GridScreenProps extends ScreenHeaderProps {
  sides: readonly CardSide[];
  /** Scrolls above the grid. */
  introduction: ReactNode;
  /** The active cell's distance from the top of `children`, which is kept in view; null without an active cell. */
  activeOffset: number | null;
  footer: ReactNode;
  children: ReactNode;
}

/** A fraction of the viewport height, from its top. */
const ACTIVE_CELL_POSITION = 0.7;

const styles = StyleSheet.create({ content: { padding: SPACING.md, gap: SPACING.md } });

/** A card's photo, pinned above its scrolling grid. */
export function GridScreen({
  sides,
  introduction,
  activeOffset,
  children,
  ...screenProps
}: GridScreenProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [gridTop, setGridTop] = useState(0);
  useEffect(() => {
    if (activeOffset === null || viewportHeight === 0) return;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, gridTop + activeOffset - viewportHeight * ACTIVE_CELL_POSITION) });
  }, [activeOffset, gridTop, viewportHeight]);

  return (
    <Screen layout="fixed" {...screenProps}>
      <PhotoViewer photos={sides.map((side) => side.photo)} />
      <ScrollView
        ref={scrollViewRef}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        contentContainerStyle={styles.content}
      >
        {introduction}
        <Column onLayout={({ nativeEvent }) => setGridTop(nativeEvent.layout.y)}>{children}</Column>
      </ScrollView>
    </Screen>
  );
}
