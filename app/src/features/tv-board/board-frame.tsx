import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Row } from '../../ui/layout';
import { PALETTES, RADIUS, SPACING } from '../../ui/theme';

const CONTROLS_TIMEOUT_MS = 8000;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.light.band },
  content: { flex: 1 },
  controls: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: PALETTES.dark.background,
  },
});

/** Fills the screen with `children`. `controls` hide by themselves, and a tap anywhere brings them back. */
export function BoardFrame({ controls, children }: { controls: ReactNode; children: ReactNode }): ReactNode {
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  useEffect(() => {
    if (!areControlsVisible) return undefined;
    const timer = setTimeout(() => setAreControlsVisible(false), CONTROLS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [areControlsVisible]);
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.content}>
        {children}
        <Pressable
          role="button"
          aria-label={areControlsVisible ? 'Hide controls' : 'Show controls'}
          onPress={() => setAreControlsVisible(!areControlsVisible)}
          style={StyleSheet.absoluteFill}
        />
        {areControlsVisible && (
          <Row isWrapping style={styles.controls}>
            {controls}
          </Row>
        )}
      </View>
    </SafeAreaView>
  );
}
