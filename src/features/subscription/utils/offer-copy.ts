import type { Offer, PaidPlan } from '@/services/billing/billing';

const MONTHS_PER_YEAR = 12;
const BILLING_PERIODS: Record<PaidPlan, string> = { monthly: 'month', yearly: 'year' };

export const PLAN_NAMES: Record<PaidPlan, string> = { monthly: 'Monthly', yearly: 'Yearly' };

export function describePrice({ plan, displayPrice }: Offer): string {
  return `${displayPrice} a ${BILLING_PERIODS[plan]}`;
}

export function describeBilling({ plan, price, currencyCode }: Offer): string {
  if (plan === 'monthly') return 'Billed monthly';
  const format = new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode });
  return `${format.format(price / MONTHS_PER_YEAR)} a month, billed yearly`;
}

export function describeRenewal(offer: Offer | undefined): string {
  const terms = offer ? `at ${describePrice(offer)}` : 'each month or year';
  return `Renews ${terms} until you cancel in your store account. Irongall also works without Premium.`;
}
