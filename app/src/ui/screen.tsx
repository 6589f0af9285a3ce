import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from './navigation';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { CONTENT_COLUMN, createThemedStyles, SPACING } from './theme';

interface ScreenProps extends ScreenHeaderProps {
  /** The main action, kept in reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  /** `scrolling` pads its children; `fixed` is for children that scroll by themselves, such as a FlashList. */
  layout?: 'scrolling' | 'fixed';
  /** A `Hero`, which spans the window and scrolls with the content. */
  hero?: ReactNode;
  /** The content scrolls back to its top when this changes. */
  contentKey?: string;
  /** Set on the five tabs, where the tab bar already covers the bottom safe area. */
  isTab?: boolean;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrolling: { padding: SPACING.lg, gap: SPACING.xl },
  fixed: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: SPACING.sm },
}));

export function Screen({
  footer,
  layout = 'scrolling',
  hero,
  contentKey,
  isTab,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useHardwareBack(headerProps.onBack);

  const refreshContent = (): void => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };
  const content = <View style={[CONTENT_COLUMN, styles[layout]]}>{children}</View>;
  return (
    // The keyboard covers the bottom safe area, so the offset takes its padding back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={isTab ? 0 : -insets.bottom} style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {layout === 'fixed' ? (
        content
      ) : (
        <ScrollView
          key={contentKey}
          keyboardDismissMode="interactive"
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />}
        >
          {hero}
          {content}
        </ScrollView>
      )}
      <View style={[footer ? styles.footer : null, { paddingBottom: isTab ? 0 : insets.bottom }]}>
        {footer ? <View style={[CONTENT_COLUMN, styles.footerContent]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
