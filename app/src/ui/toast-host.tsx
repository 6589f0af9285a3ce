import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from './theme';

/** Clears the tab bar and screen footers. */
const BOTTOM_OFFSET = 136;

const useStyles = createThemedStyles((colors) => ({
  toast: {
    backgroundColor: colors.bandRaised,
    borderRadius: RADIUS.control,
    minHeight: 52,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  buttons: { marginTop: 0 },
  title: { flex: 1, ...TYPOGRAPHY.body, fontWeight: 'normal', color: colors.onBand },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderWidth: 0,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accent,
  },
  actionLabel: { ...TYPOGRAPHY.bodyStrong, fontWeight: 'normal', color: colors.onAccent },
}));

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      theme="dark"
      position="bottom-center"
      offset={BOTTOM_OFFSET + insets.bottom}
      visibleToasts={1}
      toastOptions={{
        style: styles.toast,
        textContainerStyle: styles.content,
        buttonsStyle: styles.buttons,
        titleStyle: styles.title,
        actionButtonStyle: styles.action,
        actionButtonTextStyle: styles.actionLabel,
      }}
    />
  );
}
