import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { Row } from './layout';
import { SPACING } from './theme';

interface RequestButtonsProps {
  requesterName: string;
  acceptLabel: string;
  isBusy: boolean;
  onAccept(): void;
  onDecline(): void;
}

const styles = StyleSheet.create({
  row: { width: '100%', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

/** The two answers to a request, on a line of their own under the requester's row. */
export function RequestButtons({
  requesterName,
  acceptLabel,
  isBusy,
  onAccept,
  onDecline,
}: RequestButtonsProps): ReactNode {
  return (
    <Row style={styles.row}>
      <Button
        label="Decline"
        accessibilityLabel={`Decline ${requesterName}`}
        variant="plain"
        isFlexible
        isDisabled={isBusy}
        onPress={onDecline}
      />
      <Button
        label={acceptLabel}
        accessibilityLabel={`${acceptLabel} ${requesterName}`}
        variant="secondary"
        icon={Check}
        isFlexible
        isDisabled={isBusy}
        onPress={onAccept}
      />
    </Row>
  );
}
