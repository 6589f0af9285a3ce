import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { describeError } from '../../api/errors';
import { TRANSIENT_QUERY } from '../../api/query-client';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import type { Offer, PurchaseOutcome } from '../../services/purchases';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { showError, showToast } from '../../ui/toasts';
import { Touchable } from '../../ui/touchable';
import { PaywallLayout } from './paywall-layout';
import { describeRenewalTerms, formatPrice, formatPurchaseLabel, formatTrial } from './subscription-text';
import { useEntitlements } from './use-entitlements';

const OUTCOME_MESSAGES: Partial<Record<PurchaseOutcome, string>> = {
  inactive: 'There’s no active subscription on this store account.',
  pending: 'Your purchase is waiting for approval or payment. Pro turns on as soon as it clears.',
  undelivered: 'Your purchase went through. Pro turns on as soon as we can connect.',
};

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  spread: { justifyContent: 'space-between' },
  underlined: { textDecorationLine: 'underline' },
});

function LegalLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Touchable role="link" onPress={() => Linking.openURL(url).catch(showError)} style={styles.centered}>
      <Text variant="caption" color="textMuted" style={styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

function OfferTerms({ offer }: { offer: Offer }): ReactNode {
  return (
    <Column gap="xxs">
      <Row isWrapping style={styles.spread}>
        <Text variant="title">{formatPrice(offer)}</Text>
        {offer.trialPeriod && <Tag label={formatTrial(offer.trialPeriod)} tone="sideA" />}
      </Row>
      <Text variant="caption" color="textMuted">
        {describeRenewalTerms(offer)}
      </Text>
    </Column>
  );
}

/** The Paywall on a device that has a store. */
export function StorePaywall(): ReactNode {
  const entitlements = useEntitlements();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  // A cached offer could promise a trial that has since been used.
  const offerQuery = useQuery({ queryKey: ['offer'], queryFn: entitlements.getOffer, ...TRANSIENT_QUERY, gcTime: 0 });
  useRefetchOnFocus(offerQuery);
  const offer = offerQuery.data;

  const storeMutation = useMutation({
    mutationFn: (request: Offer | 'restore') =>
      request === 'restore' ? entitlements.restorePurchases() : entitlements.purchaseSubscription(request),
    onSuccess: (outcome) => {
      if (outcome !== 'active') return;
      showToast('Pro is on. Play well!');
      if (navigation.isFocused()) goBack();
      void queryClient.invalidateQueries();
    },
  });
  const isRestoring = storeMutation.isPending && storeMutation.variables === 'restore';
  const isPurchasing = storeMutation.isPending && !isRestoring;
  const error = storeMutation.error ?? (offer ? null : offerQuery.error);
  const outcomeMessage = storeMutation.data && OUTCOME_MESSAGES[storeMutation.data];

  const footer = (
    <>
      <Banner message={outcomeMessage ?? (error && describeError(error))} />
      {offer ? (
        <>
          <OfferTerms offer={offer} />
          <Button
            label={formatPurchaseLabel(offer)}
            isBusy={isPurchasing}
            isDisabled={isRestoring}
            onPress={() => storeMutation.mutate(offer)}
          />
        </>
      ) : (
        <Button
          label={offerQuery.isFetching ? 'Getting the price' : 'Try again'}
          isBusy={offerQuery.isFetching}
          onPress={offerQuery.refetch}
        />
      )}
    </>
  );
  return (
    <PaywallLayout footer={footer}>
      <Button
        label="Restore purchases"
        variant="plain"
        isBusy={isRestoring}
        isDisabled={isPurchasing}
        onPress={() => storeMutation.mutate('restore')}
      />
      {offer && (
        <Row gap="xl" isWrapping style={styles.centered}>
          <LegalLink label="Terms of use" url={offer.termsUrl} />
          <LegalLink label="Privacy policy" url={offer.privacyUrl} />
        </Row>
      )}
    </PaywallLayout>
  );
}
