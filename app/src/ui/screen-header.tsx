import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Text } from './text';
import { CONTENT_COLUMN, createThemedStyles, SPACING } from './theme';

export interface ScreenHeaderProps {
  title: string;
  /** A short line above the title. */
  overline?: string;
  /** Shows a back button. */
  onBack?(): void;
  /** Controls at the right of the header; give icons the colour `onBand`. */
  actions?: ReactNode;
  /** `BandTabs`, which stay under the title while the content scrolls. */
  tabs?: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  band: { backgroundColor: colors.band },
  content: {
    ...CONTENT_COLUMN,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  titles: { flex: 1, minWidth: 0, paddingRight: SPACING.xs },
  indented: { paddingLeft: SPACING.md },
}));

export function ScreenHeader({ title, overline, onBack, actions, tabs }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.band, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.content}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" color="onBand" onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.indented]}>
          {overline ? (
            <Text variant="label" color="accent" numberOfLines={1}>
              {overline}
            </Text>
          ) : null}
          <Text variant={onBack ? 'heading' : 'title'} color="onBand" role="heading" aria-level={1} numberOfLines={1}>
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {tabs ? <View style={CONTENT_COLUMN}>{tabs}</View> : null}
    </View>
  );
}
