import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

/** The smallest layout size, 16:9. At 1920×1080 it is enlarged 2.25 times. */
const MIN_WIDTH = 853;
const MIN_HEIGHT = 480;

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  canvas: { position: 'absolute', transformOrigin: 'top left' },
});

/** Lays out `children` at a fixed size and scales them to fill the parent, so that every screen shows the same page. */
export function ScaledCanvas({ children }: { children: ReactNode }): ReactNode {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const scale = frame ? Math.min(frame.width / MIN_WIDTH, frame.height / MIN_HEIGHT) : 0;
  return (
    <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {frame && scale > 0 && (
        <View
          style={[styles.canvas, { width: frame.width / scale, height: frame.height / scale, transform: [{ scale }] }]}
        >
          {children}
        </View>
      )}
    </View>
  );
}
