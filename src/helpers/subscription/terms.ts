import type { Offering } from '@/types/subscription';

const PERIODS = { monthly: 'month', annual: 'year' };

/** `7 days free, then £24.99 a year` */
export const priceText = ({ plan, price, trial }: Offering): string =>
  `${trial ? `${trial} free, then ` : ''}${price} a ${PERIODS[plan]}`;

export const renewalTerms = ({ plan, price, trial }: Offering): string =>
  `Your store account is charged ${price} ${trial ? 'when the trial ends' : 'now'}. It renews each ${PERIODS[plan]} unless you cancel in the store at least a day before.`;
