import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from './banner';
import { Button, IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { createThemedStyles, MAX_CONTENT_WIDTH, RADIUS, SPACING } from './theme';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Makes the sheet ask before closing. Pass whether the form has changed. */
  hasUnsavedInput?: boolean;
  /** Removes the padding, for `ListRow`s. */
  isFlush?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { paddingLeft: SPACING.lg, padding: SPACING.sm },
  padded: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));

/** A bottom sheet. Mount it to open it. It hides, keeping its owner's state, while another screen is on top. */
export function Sheet({ title, onClose, hasUnsavedInput, isFlush, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const requestClose = (): void => (hasUnsavedInput ? setIsAskingToDiscard(true) : onClose());
  const discardQuestion = isAskingToDiscard && (
    <Banner message="Close without saving?">
      <Button label="Keep editing" variant="secondary" isFlexible onPress={() => setIsAskingToDiscard(false)} />
      <Button label="Discard" variant="danger" isFlexible onPress={onClose} />
    </Banner>
  );
  // Without an animation, iOS can present the next sheet in the same frame that dismisses this one.
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
        <View onAccessibilityEscape={requestClose} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Column isFlexible>
              <Text variant="title" role="heading" aria-level={2} numberOfLines={2}>
                {title}
              </Text>
            </Column>
            <IconButton icon={X} label="Close" onPress={requestClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={!isFlush && styles.padded}
          >
            {children}
          </ScrollView>
          {discardQuestion || footer ? (
            <Column gap="sm" style={styles.footer}>
              {discardQuestion || footer}
            </Column>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

interface ConfirmSheetProps extends Confirmation {
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Only for actions that cannot be undone; all others act at once and offer Undo. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Row>
        <Button label="Cancel" variant="secondary" isFlexible onPress={onClose} />
        <Button label={confirmLabel} variant="danger" isFlexible isBusy={isBusy} onPress={onConfirm} />
      </Row>
    </Sheet>
  );
}
