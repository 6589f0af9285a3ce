import { requireDefined } from '@golf/core';
import {
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';
import type { BillingPeriod, Pricing } from '../src/services/purchases';

const UNIT_BY_DESIGNATOR: Record<string, BillingPeriod['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

function createPeriod(count: number, unitName: string | null | undefined): BillingPeriod {
  const unit = Object.values(UNIT_BY_DESIGNATOR).find((knownUnit) => knownUnit === unitName);
  if (!unit || !Number.isInteger(count)) throw new Error(`Unsupported billing period: ${count} ${unitName}`);
  return { count, unit };
}

/** Parses Google Play's ISO 8601 periods: one unit, such as P1Y, or weeks and days, such as P1W3D. */
function parseIsoPeriod(isoPeriod: string): BillingPeriod {
  const weeksAndDays = /^P(\d+)W(\d+)D$/.exec(isoPeriod);
  if (weeksAndDays) return createPeriod(Number(weeksAndDays[1]) * 7 + Number(weeksAndDays[2]), 'day');
  return createPeriod(Number(isoPeriod.slice(1, -1)), UNIT_BY_DESIGNATOR[isoPeriod.slice(-1)]);
}

/** The App Store lists the introductory offer for everyone, and applies it by itself to those who are eligible. */
async function getAppStoreTrialPeriod(product: ProductSubscriptionIOS): Promise<BillingPeriod | null> {
  const { subscriptionOffers, subscriptionGroupIdIOS: groupId } = product;
  const trial = subscriptionOffers?.find(
    (offer) => offer.type === 'introductory' && offer.paymentMode === 'free-trial',
  );
  if (!trial?.period || !groupId || !(await isEligibleForIntroOfferIOS(groupId))) return null;
  return createPeriod(trial.period.value * (trial.periodCount ?? 1), trial.period.unit);
}

function getPhases(offer: SubscriptionOffer): PricingPhaseAndroid[] {
  return offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

/** Returns the free phase of an offer that is a free trial followed by the full price. */
function findTrialPhase(offer: SubscriptionOffer): PricingPhaseAndroid | undefined {
  const phases = getPhases(offer);
  return phases.length === 2 ? phases.find((phase) => Number(phase.priceAmountMicros) === 0) : undefined;
}

/** Google Play lists only the offers that the user is eligible for. The trial is preferred to the base plan. */
export function selectPlayOffer({ id, subscriptionOffers: offers }: ProductSubscriptionAndroid): SubscriptionOffer {
  const selectedOffer = offers.find(findTrialPhase) ?? offers.find((offer) => getPhases(offer).length === 1);
  return requireDefined(selectedOffer, `the base plan of product ${id}`);
}

export async function getProductPricing(product: ProductSubscription): Promise<Pricing> {
  if (product.platform === 'ios') {
    return {
      price: product.displayPrice,
      period: createPeriod(Number(product.subscriptionPeriodNumberIOS), product.subscriptionPeriodUnitIOS),
      trialPeriod: await getAppStoreTrialPeriod(product),
    };
  }
  const offer = selectPlayOffer(product);
  const trialPhase = findTrialPhase(offer);
  const recurringPhase = requireDefined(getPhases(offer).at(-1), 'the recurring pricing phase');
  return {
    price: recurringPhase.formattedPrice,
    period: parseIsoPeriod(recurringPhase.billingPeriod),
    trialPeriod: trialPhase ? parseIsoPeriod(trialPhase.billingPeriod) : null,
  };
}
