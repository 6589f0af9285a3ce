import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useUser } from '../../account/context';
import { Column, Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { showError } from '../../ui/toasts';
import { TrophyArt } from '../../ui/trophy-art';
import { describeStatus } from './subscription-text';
import { useEntitlements, useEntitlementStatus } from './use-entitlements';

const useStyles = createThemedStyles((colors) => ({
  summary: { backgroundColor: colors.bandRaised, padding: SPACING.lg },
}));

export function SubscriptionSection(): ReactNode {
  const styles = useStyles();
  const { isPro, proExpiresAt } = useUser();
  const entitlements = useEntitlements();
  const statusQuery = useEntitlementStatus();
  const subscription = statusQuery.data?.subscription ?? null;
  const manageMutation = useMutation({
    mutationFn: entitlements.manageSubscription,
    onSuccess: () => statusQuery.refetch(),
    onError: showError,
  });

  return (
    <Section title="Subscription">
      <Panel>
        <Row gap="md" style={styles.summary}>
          <Column gap="xxs" isFlexible>
            <Text variant="title" color="onBand">
              {isPro ? 'Pro plan' : 'Free plan'}
            </Text>
            <Text variant="caption" color="onBandMuted">
              {describeStatus({ isPro, proExpiresAt, subscription })}
            </Text>
          </Column>
          <TrophyArt size={64} />
        </Row>
        {!isPro && <ListRow title="Get Pro" onPress={entitlements.presentPaywall} />}
        {subscription?.store === entitlements.storeId && (
          <ListRow title="Manage subscription" onPress={manageMutation.mutate} />
        )}
      </Panel>
    </Section>
  );
}
