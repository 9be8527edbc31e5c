import type { ComponentType } from 'react';

import type { Billing } from './billing.service';
import { unreachableStore } from './billing.service';
import type { Notifier } from './notifier.service';
import { systemNotifier } from './notifier.service';

export interface ExtraSettingsProps {
  /** Has the app ask its Billing and Notifier again. */
  onChange: () => void;
}

export interface Edition {
  billing: Billing;
  notifier: Notifier;
  ExtraSettings: ComponentType<ExtraSettingsProps> | null;
}

/** What this build has. Import it as `@/services/edition`, the name that other builds alias. */
export const edition: Edition = {
  billing: unreachableStore,
  notifier: systemNotifier,
  ExtraSettings: null,
};
