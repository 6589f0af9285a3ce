import { formatCount } from '@golf/core';
import type { BillingPeriod, EntitlementStatus, Offer, Pricing } from '../../services/purchases';
import { formatDate } from '../../ui/format-date';

/** The stores report a 7-day trial as one week. */
function convertWeeksToDays(period: BillingPeriod): BillingPeriod {
  return period.unit === 'week' ? { count: period.count * 7, unit: 'day' } : period;
}

function formatPeriod({ count, unit }: BillingPeriod): string {
  return formatCount(count, unit);
}

export function formatPrice({ price, period }: Pricing): string {
  return period.count === 1 ? `${price} a ${period.unit}` : `${price} every ${formatPeriod(period)}`;
}

export function formatTrial(trialPeriod: BillingPeriod): string {
  return `${formatPeriod(convertWeeksToDays(trialPeriod))} free`;
}

export function formatPurchaseLabel({ trialPeriod }: Pricing): string {
  if (!trialPeriod) return 'Subscribe';
  const { count, unit } = convertWeeksToDays(trialPeriod);
  return `Start ${count}-${unit} free trial`;
}

export function describeRenewalTerms({ storeName, trialPeriod }: Offer): string {
  const firstCharge = trialPeriod ? 'when the trial ends' : 'today';
  return `Charged by ${storeName} ${firstCharge}. Renews automatically unless you cancel at least a day before.`;
}

export function describeStatus({ isPro, proExpiresAt, subscription }: EntitlementStatus): string {
  if (!proExpiresAt) return 'Scoring is always free. Pro adds trips, seasons, stories and more.';
  const date = formatDate(proExpiresAt);
  if (!isPro) return `Pro ended ${date}. Everything you made with it is still here.`;
  if (!subscription) return `Active until ${date}.`;

  const { phase, willRenew, storeName } = subscription;
  if (phase === 'grace') return `Your payment failed. Update it in ${storeName} by ${date} to keep Pro.`;
  if (!willRenew) return `Ends ${date}. You can turn renewal back on in ${storeName}.`;
  if (phase === 'trial') return `Free trial until ${date}, then renews through ${storeName}.`;
  return `Renews ${date} through ${storeName}.`;
}
