import { capitalise } from '@/helpers/text/words';
import type { Offering } from '@/types/subscription';

const PERIODS = { monthly: 'month', annual: 'year' };

/** `£24.99 a year` */
export const priceText = ({ plan, price }: Offering): string =>
  `${price} a ${PERIODS[plan]}`;

/** `Annual, after 7 days free` */
export const planText = ({ plan, trial }: Offering): string =>
  `${capitalise(plan)}${trial ? `, after ${trial} free` : ''}`;

export const renewalTerms = ({ plan, price, trial }: Offering): string =>
  `Your store account is charged ${price} ${trial ? 'when the trial ends' : 'now'}. It renews each ${PERIODS[plan]} unless you cancel in the store at least a day before.`;
