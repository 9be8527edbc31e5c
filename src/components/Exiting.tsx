import type { ReactElement } from 'react';

import { ExitingContext } from '@/hooks/usePanelMotion';

import type { InertProps } from './Inert';
import { Inert } from './Inert';

/** Has a closed panel ease out. It is not `Covered`, which would redraw each of its controls. */
export const Exiting = ({ when, children }: InertProps): ReactElement => (
  <Inert when={when}>
    <ExitingContext value={when}>{children}</ExitingContext>
  </Inert>
);
