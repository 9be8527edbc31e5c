import type { ReactElement } from 'react';

import { CoverContext, useIsCovered } from '@/hooks/useVisibility';

import type { InertProps } from './Inert';
import { Inert } from './Inert';

/** Content with a sheet, another screen or the Lock over it. */
export const Covered = ({ when, children }: InertProps): ReactElement => (
  <Inert when={when}>
    <CoverContext value={useIsCovered() || when}>{children}</CoverContext>
  </Inert>
);
