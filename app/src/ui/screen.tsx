import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from './navigation';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { createThemedStyles, MAX_CONTENT_WIDTH, SPACING } from './theme';

interface ScreenProps extends ScreenHeaderProps {
  /** The main action, kept in reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  /** `padded` and `flush` scroll; `fixed` is for children that scroll by themselves, such as a FlashList. */
  layout?: 'padded' | 'flush' | 'fixed';
  /** Set on the five tabs, where the tab bar already covers the bottom safe area. */
  isTab?: boolean;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  padded: { padding: SPACING.lg, gap: SPACING.xl },
  flush: {},
  fixed: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: SPACING.sm },
}));

export function Screen({
  footer,
  layout = 'padded',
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
  const content = <View style={[styles.column, styles[layout]]}>{children}</View>;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {layout === 'fixed' ? (
        content
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />}
        >
          {content}
        </ScrollView>
      )}
      <View style={[footer ? styles.footer : null, { paddingBottom: isTab ? 0 : insets.bottom }]}>
        {footer ? <View style={[styles.column, styles.footerContent]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
