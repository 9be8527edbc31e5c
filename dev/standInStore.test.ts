import { DAY } from '@/helpers/time/wallTime';

import { describeBilling } from '../test/support/billingContract';
import { endSubscription, standInStore, useStandInStore } from './standInStore';

const { getInitialState, setState } = useStandInStore;

describeBilling('The stand-in store', standInStore, {
  reset: () => setState(getInitialState(), true),
  cancelPurchases: () => setState({ behaviour: 'Cancel' }),
  declinePurchases: () => setState({ behaviour: 'Fail' }),
  deferPurchases: () => setState({ behaviour: 'Pending' }),
  disconnect: () => setState({ behaviour: 'Offline' }),
  renew: () =>
    setState(({ held }) => ({
      held: {
        ...held,
        expiresAt: new Date(Date.now() + 30 * DAY).toISOString(),
      },
    })),
  expire: endSubscription,
});
